import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  AppText,
  BlankSlate,
  Chip,
  ChipRow,
  Column,
  Glyph,
  ListRow,
  Loaded,
  Page,
  Row,
  RowList,
} from '../../../components/index.js';
import { makeStyles, useContributions, useFormats, useNow, useVault, useVaultQuery } from '../../../hooks/index.js';
import { instantOf } from '../../../utils/dates/index.js';
import { useTrashActions } from '../hooks/useTrashActions.js';
import { DAYS_IN_TRASH, daysLeft } from '../model/index.js';
import { loadTrash } from '../services/index.js';

export function TrashScreen({ route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const kinds = useContributions('trash');
  const [type, setType] = useState(route.params?.type ?? null);
  const query = useVaultQuery(['trash'], (vault) => loadTrash(vault, kinds), { structuralSharing: false });
  const { erase, restore, openMenu } = useTrashActions();
  const items = query.data?.filter(({ kind }) => !type || kind.type === type) ?? [];
  const promise = t('trash.promise', { count: DAYS_IN_TRASH });

  const header = query.data?.length > 0 && (
    <Column gap="sm" style={styles.header}>
      <ChipRow scroll>
        <Chip label={t('trash.all')} selected={!type} onPress={() => setType(null)} />
        {kinds.map((kind) => (
          <Chip
            key={kind.type}
            label={t(kind.labelKey)}
            selected={kind.type === type}
            onPress={() => setType(kind.type)}
          />
        ))}
      </ChipRow>
    </Column>
  );
  const note = items.length > 0 && (
    <AppText variant="caption" tone="faint" style={styles.note}>
      {promise}
    </AppText>
  );
  const footer = items.length > 1 && (
    <Row wrap spread gap="none">
      <ActionButton compact variant="plain" label={t('trash.restoreAll')} onPress={() => restore(items)} />
      <ActionButton compact variant="plainDanger" label={t('trash.eraseAll')} onPress={() => erase(items)} />
    </Row>
  );

  return (
    <Page title={t('trash.title')} footer={footer}>
      <Loaded query={query}>
        {() => (
          <RowList
            rows={items}
            keyExtractor={({ record }) => record.id}
            renderRow={(item) => <TrashRow item={item} onPress={openMenu} />}
            ListHeaderComponent={header || null}
            ListFooterComponent={note || null}
            blank={<BlankSlate icon={Trash} title={t('trash.empty')} message={promise} />}
          />
        )}
      </Loaded>
    </Page>
  );
}

function TrashRow({ item, onPress }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const vault = useVault();
  const now = instantOf(useNow());
  const { kind, record } = item;
  const title = (kind.titleOf ?? vault.typeNamed(kind.type).describe)(record) || t('trash.untitled');
  const day = kind.dayOf && formats.day(kind.dayOf(record), 'shortWithYear');
  const left = t('trash.daysLeft', { count: Math.max(1, daysLeft(record, now)) });
  return (
    <ListRow
      icon={kind.icon}
      title={title}
      detail={[day, left].filter(Boolean).join(' · ')}
      trailing={<Glyph icon={Ellipsis} />}
      onPress={() => onPress(item, title)}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ header: { paddingBottom: space.sm }, note: { padding: space.sm } }));
