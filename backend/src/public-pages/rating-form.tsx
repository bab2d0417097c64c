/** @jsxImportSource preact */
import { ratingItems, type ErrorReply, type Rating } from '@after-sales/contract';
import type { VNode } from 'preact';
import { Fact, FieldError, type Reader } from './layout';

const SCORES = [1, 2, 3, 4, 5];

export interface RatingAttempt {
  values: Record<string, string>;
  error: ErrorReply['error'];
}

export function RatingForm({
  reader: { t },
  attempt,
}: {
  reader: Reader;
  attempt?: RatingAttempt;
}): VNode {
  const fields = attempt?.error.fields;
  return (
    <form method="post" class="card">
      <h2>{t('trackingPage.rate')}</h2>
      {ratingItems.map((item) => (
        <fieldset class="stars">
          <legend>{t(`rating.${item}`)}</legend>
          {SCORES.map((count) => [
            <input
              type="radio"
              id={`${item}-${count}`}
              name={item}
              value={count}
              aria-label={t('trackingPage.stars', { count })}
              checked={attempt?.values[item] === String(count)}
              required
            />,
            <label for={`${item}-${count}`} aria-hidden="true" />,
          ])}
          <FieldError name={item} message={fields?.[item] && t('trackingPage.chooseStars')} />
        </fieldset>
      ))}
      <label for="comment">
        {t('trackingPage.comment')} · {t('page.optional')}
      </label>
      <textarea
        id="comment"
        name="comment"
        rows={3}
        maxLength={1000}
        value={attempt?.values.comment}
      />
      <FieldError name="comment" message={fields?.comment} />
      <button type="submit">{t('trackingPage.sendRating')}</button>
    </form>
  );
}

export function GivenRating({ reader: { t }, rating }: { reader: Reader; rating: Rating }): VNode {
  return (
    <section class="card">
      <h2>{t('trackingPage.thanks')}</h2>
      <dl>
        {ratingItems.map((item) => (
          <Fact label={t(`rating.${item}`)}>
            <span
              class="given"
              role="img"
              aria-label={t('trackingPage.stars', { count: rating[item] })}
            >
              {'★'.repeat(rating[item]).padEnd(SCORES.length, '☆')}
            </span>
          </Fact>
        ))}
      </dl>
      {rating.comment && <p class="typed">{rating.comment}</p>}
    </section>
  );
}
