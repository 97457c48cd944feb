import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BlankSlate,
  Glyph,
  IconButton,
  ListRow,
  Loaded,
  NoMatches,
  Page,
  RowList,
  SearchField,
} from '../../../components/index.js';
import { MapPin as Pin, PinMap } from '../../../components/map/index.js';
import { makeStyles, useAction, useDialogs, useVault } from '../../../hooks/index.js';
import { PinSheet } from '../components/PlaceSheet.jsx';
import { usePlaces, usePlacesQuery } from '../hooks/usePlaces.js';
import { isPinned } from '../model/index.js';
import { savePlace, searchPlaces } from '../services/index.js';

export function PlacesScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const vault = useVault();
  const act = useAction();
  const dialogs = useDialogs();
  const query = usePlacesQuery();
  const { named, coordinatesOf } = usePlaces();
  const [pinning, setPinning] = useState(null);
  const [sought, setSought] = useState('');
  const pins = useMemo(() => named().filter(isPinned), [named]);
  const add = () => setPinning({});

  const rename = ({ id, name: value }) =>
    dialogs.askText({
      title: t('common.rename'),
      label: t('places.name'),
      value,
      submit: (name) => savePlace(vault, { id, name }),
    });

  const openMenu = (place) =>
    dialogs.menu({
      title: place.name,
      actions: [
        { label: t(isPinned(place) ? 'places.edit' : 'places.pin'), icon: MapPinPen, onPress: () => setPinning(place) },
        !isPinned(place) && { label: t('common.rename'), icon: Pencil, onPress: () => rename(place) },
        {
          label: t('common.delete'),
          icon: Trash,
          danger: true,
          onPress: () => act(() => vault.remove('place', place.id), t('places.deleted')),
        },
      ],
    });

  const renderPlace = (place) => (
    <ListRow
      icon={MapPin}
      title={place.name}
      detail={isPinned(place) ? coordinatesOf(place) : t('places.notPinned')}
      trailing={<Glyph icon={Ellipsis} />}
      onPress={() => openMenu(place)}
    />
  );
  const blank =
    named().length > 0 ? (
      <NoMatches onClear={() => setSought('')} />
    ) : (
      <BlankSlate
        icon={MapPin}
        title={t('places.empty.title')}
        message={t('places.empty.message')}
        action={{ label: t('places.drop'), onPress: add }}
      />
    );

  return (
    <Page title={t('places.title')} actions={<IconButton icon={Plus} label={t('places.new')} onPress={add} />}>
      {named().length > 0 && (
        <SearchField
          label={t('places.search')}
          placeholder={t('common.search')}
          value={sought}
          onChange={setSought}
          style={styles.search}
        />
      )}
      {/* A search needs the room, with the keyboard up. */}
      {pins.length > 0 && sought === '' && (
        <PinMap
          pins={pins}
          labelOf={({ lead, count }) => t('places.pins', { count, name: lead.name })}
          renderPin={({ lead, count }) => <Pin count={count} caption={count === 1 && lead.name} />}
          onPressPins={([place]) => openMenu(place)}
          style={styles.map}
        />
      )}
      <Loaded query={query}>
        {(places) => <RowList rows={searchPlaces(places, sought)} renderRow={renderPlace} blank={blank} />}
      </Loaded>
      <PinSheet place={pinning} onClose={() => setPinning(null)} needsName />
    </Page>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  search: { marginHorizontal: space.md, marginVertical: space.sm },
  map: {
    height: '32%',
    marginHorizontal: space.md,
    marginVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
