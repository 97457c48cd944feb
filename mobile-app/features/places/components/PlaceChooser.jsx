import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Glyph, ListRow, PermissionPrompt, SearchField } from '../../../components/index.js';
import { useAction, useLook, useVault } from '../../../hooks/index.js';
import { foldText } from '../../../utils/foldText.js';
import { useLocate } from '../hooks/useLocate.js';
import { usePlaces } from '../hooks/usePlaces.js';
import { isPinned } from '../model/index.js';
import { savePlace, searchPlaces } from '../services/index.js';

/** The ways to a place: where the phone is, a dropped pin, or one that is saved. */
export function PlaceChooser({ value, usualIds, onPick, onLocating, onLocated, onDropPin }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const vault = useVault();
  const act = useAction();
  const places = usePlaces();
  const { locate, isDenied } = useLocate();
  const [query, setQuery] = useState('');
  const chosen = places.get(value);
  const wanted = foldText(query.trim());

  const usual = usualIds.map(places.get).filter((place) => place?.name);
  const saved = wanted
    ? searchPlaces(places, query)
    : [...usual, ...places.named().filter(({ id }) => !usualIds.includes(id))];
  const isNewName = wanted !== '' && !saved.some(({ name }) => foldText(name) === wanted);

  const pickName = () => act(async () => onPick((await savePlace(vault, { name: query })).result));

  // The sheet closes at once and the place follows, so that a slow fix never holds up writing.
  async function pickCurrent() {
    const spot = await locate(onLocating);
    if (spot) act(async () => onLocated((await savePlace(vault, spot)).result));
  }

  const action = (icon, title, onPress, detail) => (
    <ListRow icon={icon} title={title} detail={detail} trailing={null} onPress={onPress} style={styles.row} />
  );

  return (
    <FlatList
      data={saved}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View>
          <PermissionPrompt name="location" />
          {!isDenied && action(LocateFixed, t('places.current'), pickCurrent)}
          {action(MapPinPlus, t('places.drop'), () => onDropPin({ ...chosen, id: null, name: query }))}
          {chosen &&
            action(
              MapPinPen,
              t(isPinned(chosen) ? 'places.edit' : 'places.pin'),
              () => onDropPin(chosen),
              places.labelOf(value),
            )}
          {chosen && action(MapPinOff, t('places.remove'), () => onPick(null))}
          <SearchField
            label={t('places.search')}
            placeholder={t('places.findOrName')}
            autoCapitalize="words"
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
        </View>
      }
      ListFooterComponent={
        isNewName ? action(Plus, t('places.useName', { name: query.trim() }), pickName, t('places.pinLater')) : null
      }
      renderItem={({ item: place }) => (
        <ListRow
          icon={usualIds.includes(place.id) ? Clock : MapPin}
          color={colors.secondary}
          title={place.name}
          trailing={place.id === value ? <Glyph icon={Check} tone="accent" /> : null}
          onPress={() => onPick(place.id)}
          style={styles.row}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 0 },
  search: { marginVertical: 12, marginHorizontal: 1 },
});
