import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useClientEquipment } from '../../../api/clients/hooks';
import { EquipmentForm } from '../../../components/clients/EquipmentForm';
import {
  describeEquipment,
  EquipmentListRow,
} from '../../../components/clients/EquipmentListRow';
import { ChoiceRow } from '../../../components/form/ChoiceRow';
import {
  useFieldErrorText,
  type Form,
} from '../../../components/form/useZodForm';
import { IconTile } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { getEquipmentName } from '../../../domain/orders';
import type { EquipmentMatch } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import type {
  ChosenEquipment,
  NewOrderOutput,
  NewOrderValues,
} from '../orderForm';

interface EquipmentRowProps {
  form: Form<NewOrderValues, NewOrderOutput>;
  clientId: string;
}

export function EquipmentRow({ form, clientId }: EquipmentRowProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'equipment',
  });
  const getFieldErrorText = useFieldErrorText();
  const knownEquipment = useClientEquipment(clientId);
  const sheet = useToggle();
  const [isCreating, setIsCreating] = useState(false);
  const chosen = field.value;

  function openSheet(): void {
    setIsCreating(knownEquipment.length === 0);
    sheet.open();
  }

  function chooseEquipment(equipment: ChosenEquipment): void {
    sheet.close();
    field.onChange(equipment);
  }

  function chooseMatch({
    id,
    clientId: ownerId,
    type,
    brand,
    model,
    serial,
  }: EquipmentMatch): void {
    // Another client's equipment is copied; the shared serial keeps its history and warranty.
    const isNew = ownerId !== clientId;
    chooseEquipment({
      id: isNew ? createUuid() : id,
      type,
      brand,
      model,
      serial,
      isNew,
    });
  }

  return (
    <>
      <ChoiceRow
        prompt={t('equipment.choose')}
        choice={
          chosen && {
            title: getEquipmentName(chosen),
            subtitle: describeEquipment(chosen),
          }
        }
        leading={<IconTile icon={Wrench} tone={chosen ? 'neutral' : 'info'} />}
        error={getFieldErrorText(fieldState.error)}
        onPress={openSheet}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(isCreating ? 'equipment.new' : 'equipment.choose')}
      >
        {isCreating ? (
          <EquipmentForm
            equipment={chosen?.isNew ? chosen : undefined}
            submitLabel={t('equipment.use')}
            onChooseMatch={chooseMatch}
            onSubmit={fields =>
              chooseEquipment({ ...fields, id: createUuid(), isNew: true })
            }
          />
        ) : (
          <Column>
            {knownEquipment.map(equipment => (
              <EquipmentListRow
                key={equipment.id}
                equipment={equipment}
                trailing={null}
                onPress={() => chooseEquipment({ ...equipment, isNew: false })}
              />
            ))}
            <ListRow
              title={t('equipment.new')}
              titleColor="primary"
              leading={<IconTile icon={Plus} tone="info" />}
              onPress={() => setIsCreating(true)}
            />
          </Column>
        )}
      </Sheet>
    </>
  );
}
