import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { unique } from '@domain/lists';
import type { Accommodation } from '@domain/place';
import { placeSource, setArchived } from '@/api/places';
import { BookingLinkTab } from '@/components/calendars/BookingLinkTab';
import { AccessTab } from '@/components/places/AccessTab';
import { ChecklistTab } from '@/components/places/ChecklistTab';
import { ManualTab } from '@/components/places/ManualTab';
import { SuppliesTab } from '@/components/places/SuppliesTab';
import { TermsBanners } from '@/components/places/TermsBanners';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Inset, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { useAction } from '@/hooks/useAction';
import { useLive } from '@/hooks/useLive';
import { t } from '@/i18n';
import { regionText } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { confirm } from '@/store/prompts';

const TABS = {
  link: BookingLinkTab,
  checklist: ChecklistTab,
  manual: ManualTab,
  supplies: SuppliesTab,
  access: AccessTab,
};
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

function PlaceTabs({ place, first }: { place: Accommodation; first: TabName }): ReactElement {
  const [current, setCurrent] = useState(first);
  // A tab stays mounted once it has been opened, so that what was typed in it waits there.
  const [opened, setOpened] = useState([current]);
  const open = (name: TabName): void => {
    setCurrent(name);
    setOpened(unique([...opened, name]));
  };
  return (
    <>
      <Inset>
        <Segments
          values={TAB_NAMES}
          value={current}
          onChange={open}
          labelOf={(name) => t(`placeTab.${name}`)}
        />
      </Inset>
      {opened.map((name) => {
        const Tab = TABS[name];
        return (
          <View key={name} style={name === current ? styles.shown : styles.hidden}>
            <Tab place={place} />
          </View>
        );
      })}
    </>
  );
}

export function PlaceScreen({ route, navigation }: ScreenProps<'Place'>): ReactElement {
  const { accommodationId, tab } = route.params;
  const live = useLive(placeSource(accommodationId));
  const place = live.data;
  const restore = useAction(() => setArchived(accommodationId, false));
  const archive = useAction(async () => {
    const question = {
      title: t('places.archiveTitle'),
      body: t('places.archiveBody'),
      action: t('places.archive'),
    };
    if (await confirm({ ...question, destructive: true })) await setArchived(accommodationId, true);
  });

  const actions = place && (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.push('PlaceEditor', { edit: accommodationId })}
      />
      <IconButton
        icon="copy-outline"
        label={t('copy.title')}
        onPress={() => navigation.navigate('CopySetup', { accommodationId })}
      />
      {!place.archived && (
        <IconButton
          icon="archive-outline"
          label={t('places.archive')}
          busy={archive.busy}
          onPress={archive.run}
        />
      )}
    </>
  );
  return (
    <Screen
      title={place?.name ?? t('common.accommodation')}
      subtitle={place ? regionText(place.region) : undefined}
      actions={actions}
    >
      {place?.archived && (
        <Inset>
          <Banner
            tone="warning"
            icon="archive"
            text={t('places.state.archived')}
            detail={t('places.restore')}
            onPress={() => restore.run()}
          />
        </Inset>
      )}
      <TermsBanners accommodationId={accommodationId} />
      <Loaded live={live}>
        {(found) => <PlaceTabs place={found} first={tab === 'access' ? tab : 'link'} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
