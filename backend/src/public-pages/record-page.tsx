/** @jsxImportSource preact */
import { recordRoutes, routeUrl, type Organisation } from '@after-sales/contract';
import type { VNode } from 'preact';
import { spelledOut, type Block, type Cell, type PrintDocument, type Table } from '../core/pdf';
import { Fact, Layout, type Reader } from './layout';

interface LinkProps {
  reader: Reader;
  token: string;
}

function CellText({ cell }: { cell: Cell }): VNode {
  const { text, tone, bold, note } = spelledOut(cell);
  return (
    <span class={`typed ${tone ? `tone-${tone}` : ''}`}>
      {bold ? <b>{text}</b> : text}
      {note && <small>{note}</small>}
    </span>
  );
}

/** On a phone each row becomes a small card, whose values the stylesheet labels by `data-label`. */
function TableBlock({ columns, rows }: Table): VNode {
  return (
    <table class={columns.length === 2 ? 'card pairs' : 'card'}>
      <caption>{columns[0]?.title}</caption>
      <thead>
        <tr>
          {columns.map(({ title }) => (
            <th scope="col">{title}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr>
            {row.map((cell, at) => (
              <td data-label={columns[at]?.title}>{cell && <CellText cell={cell} />}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

function BlockView({ block, reader, token }: LinkProps & { block: Block }): VNode | null {
  const photoUrl = (key: string): string => `/t/${token}/photos/${key}`;
  switch (block.kind) {
    case 'heading':
      return block.minor ? <h3>{block.text}</h3> : <h2>{block.text}</h2>;
    case 'paragraph':
      return (
        <p>
          <CellText cell={block.text} />
        </p>
      );
    case 'facts':
      return (
        <dl class="card">
          {block.facts.map(({ label, value, wide }) => (
            <Fact label={label} wide={wide}>
              <CellText cell={value} />
            </Fact>
          ))}
        </dl>
      );
    case 'table':
      return <TableBlock {...block} />;
    case 'photos':
      return (
        <figure>
          <figcaption>{block.caption}</figcaption>
          <PhotoLinks reader={reader} token={token} keys={block.keys} />
        </figure>
      );
    case 'signatures':
      return (
        <dl class="card">
          {block.signers.map(({ role, name, imageKey, remark }) => (
            <Fact label={role}>
              {imageKey && <img class="signature" src={photoUrl(imageKey)} alt={role} />}
              <CellText cell={{ text: name, note: remark }} />
            </Fact>
          ))}
        </dl>
      );
    case 'pageBreak':
      return null;
  }
}

export function PhotoLinks({ reader, token, keys }: LinkProps & { keys: string[] }): VNode {
  return (
    <>
      {keys.map((key, index) => (
        <a class="photo" href={`/t/${token}/photos/${key}`}>
          <img
            src={`/t/${token}/photos/${key}?thumbnail=true`}
            alt={reader.t('trackingPage.photo', { number: index + 1 })}
            loading="lazy"
          />
        </a>
      ))}
    </>
  );
}

function DownloadLink({ reader, token }: LinkProps): VNode {
  // A messaging app hands downloads to another program, which may ask for another language.
  const href = routeUrl(recordRoutes.linkPdf, {
    params: { token },
    query: { lang: reader.language },
  });
  return (
    <a class="button plain" href={href}>
      {reader.t('record.download')}
    </a>
  );
}

export function RecordLinks({ reader, token }: LinkProps): VNode {
  return (
    <section class="card">
      <h2>{reader.t('record.one')}</h2>
      <a
        class="button plain"
        href={routeUrl(recordRoutes.linkPage, { params: { token } }) + reader.query}
      >
        {reader.t('record.view')}
      </a>
      <DownloadLink reader={reader} token={token} />
    </section>
  );
}

interface RecordPageProps extends LinkProps {
  organisation: Organisation;
  document: PrintDocument;
}

/** The document that the PDF is drawn from, as a page. */
export function RecordPage({ organisation, document, ...link }: RecordPageProps): VNode {
  const { reader, token } = link;
  const { title, reference, stamp, blocks, footer } = document;
  return (
    <Layout reader={reader} title={`${title} ${reference}`} organisation={organisation}>
      <article class="record">
        <p class="label">
          {reference} · {stamp}
        </p>
        <h1>{title}</h1>
        <DownloadLink {...link} />
        {blocks.map((block) => (
          <BlockView block={block} {...link} />
        ))}
        <p class="seal mono">{footer}</p>
        <a class="button plain" href={`/t/${token}${reader.query}`}>
          {reader.t('record.backToOrder')}
        </a>
      </article>
    </Layout>
  );
}
