import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createEquipmentWrite,
  editEquipmentWrite,
} from '../../../api/clients/writes';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import {
  EquipmentForm,
  type EquipmentFields,
} from '../../../components/clients/EquipmentForm';
import { useSaveEdit } from '../../../components/form/useSaveEdit';
import type { OrderEquipment } from '../../../http/generated';
import { useNewId } from '../../../state/useNewId';
import { describeChangedFields } from '../describeChangedFields';

interface ClientEquipmentFormProps {
  clientId: string;
  onSaved(): void;
}

export function NewEquipmentForm({
  clientId,
  onSaved,
}: ClientEquipmentFormProps): ReactNode {
  const { t } = useTranslation();
  const createEquipment = useOnlineWrite(createEquipmentWrite);
  const id = useNewId();

  async function saveEquipment(fields: EquipmentFields): Promise<void> {
    await createEquipment({ clientId, equipment: { id, ...fields } });
    onSaved();
  }

  return (
    <EquipmentForm submitLabel={t('equipment.save')} onSubmit={saveEquipment} />
  );
}

export function EditEquipmentForm({
  clientId,
  equipment,
  onSaved,
}: ClientEquipmentFormProps & { equipment: OrderEquipment }): ReactNode {
  const { t } = useTranslation();
  const editEquipment = useOnlineWrite(editEquipmentWrite);
  const saveEdit = useSaveEdit<EquipmentFields>({
    original: equipment,
    send: edit => editEquipment({ clientId, equipmentId: equipment.id, edit }),
    describeConflict: (current, edit) =>
      describeChangedFields(current, edit, field => t(`equipment.${field}`)),
    onSaved,
  });
  return (
    <EquipmentForm
      equipment={equipment}
      submitLabel={t('actions.saveChanges')}
      onSubmit={saveEdit}
    />
  );
}
