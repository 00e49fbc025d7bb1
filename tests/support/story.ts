import { answerRequest } from '@domain/answers';
import { editPlan, markDone } from '@domain/hostChoices';
import { addCleaning } from '@domain/schedule';
import { dayOf, timeOf } from '@domain/time';
import { living, scheduleWith } from './schedule';

/** One cleaning on Friday 5 March 2027, made at `madeAt`. Times are a day of March and a time, as in `4 19:00`. */
export function story(madeAt, fields = {}, place = {}) {
  const life = living(scheduleWith([], place));
  const until = (time) => life.until(`2027-03-${time.padStart(8, '0')}`);
  until(madeAt);
  life.change((schedule) => addCleaning(schedule, { date: '2027-03-05', ...fields }));
  const [cleaning] = life.schedule.cleanings;

  return {
    ...life,
    cleaning,
    /** Lets time pass, then applies a rule to the cleaning. */
    at(time, rule, ...rest) {
      until(time);
      life.change(
        (schedule) => rule(schedule, cleaning, ...rest),
        rule === answerRequest ? rest[0] : [editPlan, markDone].includes(rule) && 'host',
      );
    },
    /** Lets time pass, and gives what has been told since this was last asked. */
    toldBy(time) {
      until(time);
      return life.told
        .splice(0)
        .map(
          ({ createdAt, userId, kind }) =>
            `${Number(dayOf(createdAt).slice(8))} ${timeOf(createdAt)} ${userId} ${kind}`,
        );
    },
  };
}

/** The same, accepted by the dedicated manager well ahead. */
export function confirmedStory(fields = {}, place = {}) {
  const told = story('1 09:00', fields, place);
  told.at('1 10:00', answerRequest, 'dedicated', 'accept');
  told.toldBy('1 10:00');
  return told;
}
