import pMap from 'p-map';
import type { Manual } from '@domain/manual';
import type { Accommodation, ChecklistItem, SupplyItem } from '@domain/place';
import { readOnce } from '@/api/firestore';
import { manualSource, placeListSource, saveManual, savePlaceList } from '@/api/places';
import { t } from '@/i18n';
import { confirm } from '@/store/prompts';

export const SETUP_PARTS = ['checklist', 'supplies', 'manual'] as const;
export type SetupPart = (typeof SETUP_PARTS)[number];

interface Setup {
  id: string;
  checklist: ChecklistItem[];
  supplies: SupplyItem[];
  manual: Manual;
}

async function readSetup(id: string): Promise<Setup> {
  const [checklist, supplies, manual] = await Promise.all([
    readOnce(placeListSource(id, 'checklist')),
    readOnce(placeListSource(id, 'supplies')),
    readOnce(manualSource(id)),
  ]);
  return { id, checklist, supplies, manual };
}

const holds = (setup: Setup, part: SetupPart): boolean =>
  (part === 'manual' ? setup.manual.text : setup[part]).length > 0;

/** Gives other places these parts of one place's set-up. An empty part is not copied, and nothing is replaced unasked. */
export async function copySetup(
  fromId: string,
  parts: SetupPart[],
  targets: Accommodation[],
): Promise<'copied' | 'nothing' | null> {
  const source = await readSetup(fromId);
  const copied = parts.filter((part) => holds(source, part));
  if (copied.length === 0) return 'nothing';

  const setups = await pMap(targets, ({ id }) => readSetup(id), { concurrency: 8 });
  const names = targets
    .filter((place) =>
      setups.some((setup) => setup.id === place.id && copied.some((part) => holds(setup, part))),
    )
    .map(({ name }) => name)
    .join(', ');
  if (
    names &&
    !(await confirm({
      title: t('copy.replaceTitle'),
      body: t('copy.replaceBody', { names }),
      action: t('copy.replace'),
      destructive: true,
    }))
  )
    return null;

  await pMap(
    setups,
    (setup) =>
      Promise.all(
        copied.map((part) =>
          part === 'manual'
            ? saveManual(setup.id, source.manual)
            : savePlaceList(setup.id, part, source[part], setup[part]),
        ),
      ),
    { concurrency: 8 },
  );
  return 'copied';
}
