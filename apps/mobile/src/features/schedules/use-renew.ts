import type { Schedule } from '@naira/contract';
import { type Kobo, type Timing, describeTiming, formatDay, formatNaira, resumeDay } from '@naira/rules';
import { api, change } from '../../api';
import { usePinPrompt } from '../../checkout';
import { useToday } from '../../state';
import { describeDueDay } from './wording';

type Renew = (title: string, amountKobo: Kobo, timing: Timing) => Promise<Schedule | undefined>;

/** Shows the terms as they are now and takes the PIN for them. Answers undefined if the sheet was closed. */
export function useRenew(schedule: Schedule): Renew {
  const askPin = usePinPrompt();
  const today = useToday();
  return async (title, typedKobo, { frequency, startOn, endOn }) => {
    const timing = { frequency, startOn, endOn };
    const dueOn = resumeDay(timing, schedule, today) ?? today;
    const { name, holderName, detail, amountKobo, feeKobo } = await api('POST /v1/schedules/preview', {
      body: { order: schedule.order, amountKobo: typedKobo, dueOn },
    });
    const fee = feeKobo > 0 ? `, plus a fee of ${formatNaira(feeKobo)},` : '';
    const until = endOn ? `, until ${formatDay(endOn)}` : '';
    return askPin({
      title,
      message: `${formatNaira(amountKobo)}${fee} to ${name} (${detail}). ${describeTiming(timing)}${until}. Next payment: ${describeDueDay(dueOn, today)}.`,
      submit: (pin) =>
        change('PUT /v1/schedules/:id', {
          params: { id: schedule.id },
          body: { pin, amountKobo, ...timing, expectedFeeKobo: feeKobo, expectedName: holderName },
        }),
    });
  };
}
