/** @jsxImportSource preact */
import { openStatuses, type OrderEvent } from '@after-sales/contract';
import { dotted, eventTitle, formatsFor, type Translate } from '@after-sales/locales';
import { isFinished, isOpen } from '@after-sales/rules';
import type { VNode } from 'preact';
import type { Tracked } from '../modules/reports/service';
import { Fact, Layout, type Reader } from './layout';
import { GivenRating, RatingForm, type RatingAttempt } from './rating-form';
import { PhotoLinks, RecordLinks } from './record-page';

const STAGES: readonly string[] = [...openStatuses, 'completed'];

interface TrackingPageProps {
  reader: Reader;
  token: string;
  tracked: Tracked;
  attempt?: RatingAttempt;
}

type Entry = Pick<OrderEvent, 'at' | 'text' | 'photoKeys'> & { title: string };

/** What the link may show: the customer's timeline, or a repeat report alone. */
export function entriesOf({ order, repeat }: Tracked, t: Translate): Entry[] {
  if (!repeat)
    return order.events.map((event) => ({
      ...event,
      title: dotted(eventTitle(event, t), event.assigneeName),
    }));
  const { createdAt: at, description: text, photoKeys } = repeat;
  return [{ at, text, photoKeys, title: t('event.reported') }];
}

function StatusCard({ reader: { t, language }, tracked }: TrackingPageProps): VNode {
  const { order, repeat, organisation } = tracked;
  // Settlement is the company's own business; to the customer the work is simply complete.
  const status = isFinished(order.status) ? 'completed' : order.status;
  const reached = STAGES.indexOf(status);
  return (
    <section class="card">
      <p class={`status ${status}`}>{t(`status.${status}`)}</p>
      <div class={`stages ${status}`} aria-hidden="true">
        {STAGES.map((_, stage) => (
          <i class={stage <= reached ? 'reached' : undefined} />
        ))}
      </div>
      <dl>
        {order.equipment && (
          <Fact label={t('field.machine')}>
            {order.model} · <span class="mono">{order.serialNo}</span>
          </Fact>
        )}
        {!repeat && <Fact label={t('field.type')}>{t(`orderType.${order.type}`)}</Fact>}
        {!repeat && status !== 'cancelled' && (
          <Fact label={t('field.engineer')}>
            {order.assigneeName ?? t('trackingPage.notYetAssigned')}
          </Fact>
        )}
        {order.plannedDate && (
          <Fact label={t('field.plannedDate')}>
            {formatsFor(language, organisation).date(order.plannedDate)}
          </Fact>
        )}
        {!repeat && order.outcome && (
          <Fact label={t('field.resolution')}>{t(`outcome.${order.outcome}`)}</Fact>
        )}
      </dl>
    </section>
  );
}

function Timeline({ reader, token, tracked }: TrackingPageProps): VNode {
  const { t, language } = reader;
  const { dateTime } = formatsFor(language, tracked.organisation);
  return (
    <ol class="timeline">
      {entriesOf(tracked, t)
        .toReversed()
        .map(({ title, at, text, photoKeys }) => (
          <li>
            <b>{title}</b>
            <time datetime={at}>{dateTime(at)}</time>
            {text && <p class="typed">{text}</p>}
            <PhotoLinks reader={reader} token={token} keys={photoKeys} />
          </li>
        ))}
    </ol>
  );
}

export function TrackingPage(props: TrackingPageProps): VNode {
  const { reader, tracked, attempt } = props;
  const { order, repeat, organisation } = tracked;
  const { t } = reader;
  const isJustReported = repeat
    ? isOpen(order.status)
    : order.source === 'qr' && order.status === 'new';
  return (
    <Layout reader={reader} title={order.number} organisation={organisation}>
      <p class="label">{t('field.order')}</p>
      <h1 class="mono">{order.number}</h1>
      {isJustReported && (
        <div class="notice good" role="status">
          <b>{t('trackingPage.received')}</b>
          {repeat && <p>{t('trackingPage.merged')}</p>}
          <p>{t('trackingPage.keepLink')}</p>
        </div>
      )}
      {attempt && (
        <p class="notice refusal" role="alert">
          {attempt.error.message}
        </p>
      )}
      <StatusCard {...props} />
      {!repeat && order.rating && <GivenRating reader={reader} rating={order.rating} />}
      {!repeat && !order.rating && isFinished(order.status) && (
        <RatingForm reader={reader} attempt={attempt} />
      )}
      {!repeat && isFinished(order.status) && <RecordLinks reader={reader} token={props.token} />}
      <h2>{t(repeat ? 'trackingPage.yourReport' : 'trackingPage.timeline')}</h2>
      <Timeline {...props} />
    </Layout>
  );
}
