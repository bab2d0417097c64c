/** @jsxImportSource preact */
import { readFileSync } from 'node:fs';
import type { Language, Organisation } from '@after-sales/contract';
import { localeTags, translators, type Translate } from '@after-sales/locales';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { builtFile } from '../paths';

/** The language that a page is in. */
export interface Reader {
  language: Language;
  t: Translate;
  /** Carries a language that was chosen by hand on to the next page. */
  query: string;
}

export function readerOf(call: { language: Language; query: { lang?: Language } }): Reader {
  const { lang } = call.query;
  const language = lang ?? call.language;
  return { language, t: translators[language], query: lang ? `?lang=${lang}` : '' };
}

let stylesheet: string | undefined;

interface LayoutProps {
  reader: Reader;
  title: string;
  organisation?: Organisation;
  script?: string;
  children: ComponentChildren;
}

export function Layout({ reader, title, organisation, script, children }: LayoutProps): VNode {
  const { t, language } = reader;
  const other = language === 'en' ? 'zh' : 'en';
  stylesheet ??= readFileSync(builtFile('pages.css'), 'utf8');
  return (
    <html lang={localeTags[language]}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: stylesheet }} />
        {script && <script src={script} defer />}
      </head>
      <body>
        <header>
          <span class="maker">{organisation?.name ?? t('product.name')}</span>
          <a href={`?lang=${other}`} lang={localeTags[other]}>
            {t('page.otherLanguage')}
          </a>
        </header>
        <main>{children}</main>
        {organisation?.servicePhone && (
          <footer>
            <ServicePhone t={t} organisation={organisation} />
          </footer>
        )}
      </body>
    </html>
  );
}

export function ServicePhone({ t, organisation }: { t: Translate; organisation: Organisation }) {
  const { servicePhone } = organisation;
  return servicePhone ? (
    <a class="call" href={`tel:${servicePhone}`}>
      {t('page.callService')} <b class="mono">{servicePhone}</b>
    </a>
  ) : null;
}

interface FactProps {
  label: string;
  /** Puts a long value under its label. */
  wide?: boolean;
  children: ComponentChildren;
}

export function Fact({ label, wide, children }: FactProps): VNode {
  return (
    <div class={wide ? 'fact wide' : 'fact'}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

export function FieldError({
  name,
  message,
}: {
  name: string;
  message: string | undefined;
}): VNode {
  return (
    <p class="error" id={`${name}-error`}>
      {message}
    </p>
  );
}

export function DeadEndPage(props: { reader: Reader; title: string; hint: string }): VNode {
  return (
    <Layout reader={props.reader} title={props.title}>
      <div class="dead-end">
        <h1>{props.title}</h1>
        <p class="hint">{props.hint}</p>
      </div>
    </Layout>
  );
}

/** The renderer escapes all text, so what users typed stays text. */
export function sendPage(reply: FastifyReply, page: VNode, status = 200): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${renderToString(page)}`);
}
