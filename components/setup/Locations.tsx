import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, View } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { size, space } from '@/constants/theme';
import { useSetup } from '@/hooks/useProject';
import { useSetupEdits } from '@/components/setup/useSetupEdits';
import { useSetupForm } from '@/components/setup/useSetupForm';
import { useTranslation } from '@/hooks/useTranslation';
import { inLaneOrder } from '@/models/plan/laneOrder';
import { live, locationOf, locationPath, locationTree } from '@/models/plan/setup';
import type { Location } from '@/models/types';

import { AddEntry } from './AddEntry';
import { EditSheet } from './EditSheet';
import { EntryRow } from './EntryRow';
import { FormText } from './FormText';
import { ListCard } from './ListCard';
import { useLaneOrder } from './useLaneOrder';

const INDENT = 20;

export function Locations(): ReactElement {
  const { t } = useTranslation();
  const setup = useSetup();
  const [openId, setOpenId] = useState<string | null>(null);
  const [addingInId, setAddingInId] = useState<string | null>(null);
  const open = locationOf(setup, openId);
  const locations = useMemo(() => locationTree(setup), [setup]);

  const renderRow = ({ id, name, depth }: Location, apart: boolean): ReactElement => {
    const path = locationPath(setup, id);
    const adding = addingInId === id;
    return (
      <>
        <EntryRow
          label={apart ? path : name}
          name={path}
          indent={apart ? 0 : (depth - 1) * INDENT}
          onPress={() => setOpenId(id)}
        >
          {depth < LIMITS.locationDepth ? (
            <IconButton
              icon={adding ? 'remove-circle-outline' : 'add-circle-outline'}
              label={t('setup.locations.addInside', { name: path })}
              aria-expanded={adding}
              onPress={() => setAddingInId(adding ? null : id)}
            />
          ) : (
            <View style={styles.gap} />
          )}
        </EntryRow>
        {adding && (
          <View style={[styles.inside, { marginLeft: depth * INDENT }]}>
            <AddEntry
              autoFocus
              kind="location"
              fields={[{ name: 'name', label: t('setup.locations.newInside', { name }) }]}
              more={() => ({ parentId: id })}
              buttonLabel={t('setup.locations.addTo', { name })}
            />
          </View>
        )}
      </>
    );
  };

  return (
    <ListCard
      title={t('setup.locations.title')}
      hint={t('setup.locations.hint')}
      entries={locations}
      textOf={({ id }) => locationPath(setup, id)}
      renderRow={renderRow}
    >
      <AddEntry
        kind="location"
        fields={[{ name: 'name', label: t('setup.locations.new') }]}
        more={() => ({ parentId: null })}
        buttonLabel={t('setup.locations.add')}
      />
      {open && <LocationSheet location={open} onClose={() => setOpenId(null)} />}
    </ListCard>
  );
}

function LocationSheet({ location, onClose }: { location: Location; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deleteLocation } = useSetupEdits();
  const siblings = live(useSetup().locations).filter(({ parentId }) => parentId === location.parentId);
  const order = useLaneOrder('location', inLaneOrder(siblings), location.id);
  const { control, formState, submit } = useSetupForm(
    { kind: 'location', targetId: location.id },
    { name: location.name },
    async () => (await order.save()) && onClose(),
  );
  return (
    <EditSheet
      title={t('setup.locations.edit')}
      dirty={formState.isDirty || order.dirty}
      gone={location.deleted}
      onSave={submit}
      onDelete={() => deleteLocation(location)}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('activity.field.name')} onSubmitEditing={submit} />
      {order.field}
    </EditSheet>
  );
}

const styles = StyleSheet.create({
  gap: { width: size.target },
  inside: { paddingVertical: space.sm },
});
