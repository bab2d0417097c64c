/** @jsxImportSource preact */
import {
  faultTypes,
  MAX_PHOTOS,
  PHOTO_MAX_BYTES,
  PHOTO_MAX_PIXELS,
  publicPageRoutes,
  REPORT_DESCRIPTION_LENGTH,
  urgencies,
  type ErrorReply,
} from '@after-sales/contract';
import { formatsFor } from '@after-sales/locales';
import { warrantyOn } from '@after-sales/rules';
import type { JSX, VNode } from 'preact';
import type { ReportedMachine } from '../modules/reports/service';
import { Fact, FieldError, Layout, ServicePhone, type Reader } from './layout';

export interface ReportPageProps {
  reader: Reader;
  machine: ReportedMachine;
  today: string;
  /** What was typed, and the `nonce` that tells a retry from a new report. */
  values: Record<string, string>;
  error?: ErrorReply['error'];
}

function MachineCard({ reader: { t, language }, machine, today }: ReportPageProps): VNode {
  const warranty = warrantyOn(machine.warrantyEnd, today);
  const { date } = formatsFor(language, machine.organisation);
  return (
    <section class="card">
      <p class="plate" title={t('field.serialNo')}>
        {machine.serialNo}
      </p>
      <dl>
        <Fact label={t('field.model')}>{machine.model}</Fact>
        <Fact label={t('field.customer')}>{machine.customerName}</Fact>
        <Fact label={t('field.warranty')}>
          <span class={`badge ${warranty}`}>
            {warranty === 'in_warranty' && machine.warrantyEnd
              ? t('reportPage.warrantyUntil', { date: date(machine.warrantyEnd) })
              : t(`warranty.${warranty}`)}
          </span>
        </Fact>
      </dl>
    </section>
  );
}

function ReportForm({ reader: { t, query }, machine, values, error }: ReportPageProps): VNode {
  const errorOf = (name: string): VNode => (
    <FieldError name={name} message={error?.fields?.[name]} />
  );
  const control = (name: string) => ({
    id: name,
    name,
    required: true,
    value: values[name],
    'aria-describedby': `${name}-error`,
    'aria-invalid': error?.fields?.[name] !== undefined,
  });
  const radio = (name: string, value: string, chosen = values[name]): JSX.Element => (
    <input type="radio" name={name} value={value} checked={value === chosen} required />
  );
  return (
    <form
      method="post"
      action={`/m/${machine.qrToken}${query}`}
      enctype="multipart/form-data"
      data-max-photos={MAX_PHOTOS}
      data-max-pixels={PHOTO_MAX_PIXELS}
      data-max-bytes={PHOTO_MAX_BYTES}
      data-sending={t('reportPage.sending')}
      data-unreachable={t('reportPage.unreachable')}
      data-remove={t('reportPage.removePhoto')}
      data-too-many={t('reportPage.tooManyPhotos')}
    >
      <input type="hidden" name="nonce" value={values.nonce} />
      <div class="notice refusal" id="refusal" role="alert" hidden={!error}>
        <p>{error && `${error.message} ${t('reportPage.photosAgain')}`}</p>
        <ServicePhone t={t} organisation={machine.organisation} />
      </div>

      <h2>{t('reportPage.fault')}</h2>
      <fieldset>
        <legend>{t('field.faultType')}</legend>
        {faultTypes.map((type) => (
          <label class="choice">
            {radio('faultType', type)}
            <span>{t(`faultType.${type}`)}</span>
          </label>
        ))}
        {errorOf('faultType')}
      </fieldset>
      <label for="description">{t('reportPage.description')}</label>
      <textarea
        {...control('description')}
        rows={4}
        minLength={REPORT_DESCRIPTION_LENGTH.min}
        maxLength={REPORT_DESCRIPTION_LENGTH.max}
      />
      <p class="hint">{t('reportPage.descriptionHint')}</p>
      {errorOf('description')}
      <fieldset class="thirds">
        <legend>{t('field.urgency')}</legend>
        {urgencies.map((urgency) => (
          <label class="choice">
            {radio('urgency', urgency, values.urgency ?? 'normal')}
            <span>
              {t(`urgency.${urgency}`)}
              <small>{t(`reportPage.urgency.${urgency}`)}</small>
            </span>
          </label>
        ))}
        {errorOf('urgency')}
      </fieldset>

      <h2>{t('reportPage.contact')}</h2>
      <label for="contactName">{t('reportPage.yourName')}</label>
      <input {...control('contactName')} type="text" maxLength={100} autocomplete="name" />
      {errorOf('contactName')}
      <label for="contactPhone">{t('reportPage.yourPhone')}</label>
      <input {...control('contactPhone')} type="tel" maxLength={40} autocomplete="tel" />
      {errorOf('contactPhone')}

      {/* Last, so that the text has arrived even if a photo is too large to read. */}
      <h2>
        {t('field.photos')} · {t('page.optional')}
      </h2>
      <div id="photo-slots">
        <label class="add-photo">
          <span>{t('reportPage.addPhoto')}</span>
          <input type="file" id="photos" name="photos" accept="image/*" multiple />
        </label>
      </div>
      <p class="hint">{t('reportPage.photosHint')}</p>
      {errorOf('photos')}

      <button type="submit" id="send">
        {t('reportPage.submit')}
      </button>
    </form>
  );
}

export function ReportPage(props: ReportPageProps): VNode {
  const { reader, machine } = props;
  const { t } = reader;
  return (
    <Layout
      reader={reader}
      title={t('reportPage.title')}
      organisation={machine.organisation}
      script={machine.active ? publicPageRoutes.reportScript.path : undefined}
    >
      <h1>{t('reportPage.title')}</h1>
      <MachineCard {...props} />
      {machine.active ? (
        <ReportForm {...props} />
      ) : (
        <p class="notice">{t('error.inactive_machine')}</p>
      )}
    </Layout>
  );
}
