import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardRows } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { useRun } from '../../components/useRun';
import type { RemindersService } from '../../services/reminders';
import { useAppSelector } from '../../store/hooks';
import { usePhoneAnswer } from '../alerts/usePhoneAnswer';
import { changeSettings } from '../settings/commands';

type Props = { reminders: RemindersService };

export function ListPicker({ reminders }: Props) {
  const { t } = useTranslation();
  const run = useRun();
  const chosenId = useAppSelector((state) => state.settings.remindersListId);
  const { answer: lists = [] } = usePhoneAnswer(reminders.list);
  const [open, setOpen] = useState(false);
  const chosen = lists.find(({ id }) => id === chosenId);

  function choose(remindersListId: string) {
    setOpen(false);
    void run(changeSettings({ remindersListId }));
  }

  return (
    <>
      <Row
        title={t('reminders.list')}
        detail={chosenId === null ? t('reminders.defaultList') : chosen?.title}
        leading={<IconTile icon="layers" />}
        trailing={<Icon name="chevronRight" colour="soft" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('reminders.pickTitle')}
          body={t('reminders.pickBody')}
          onDismiss={() => setOpen(false)}
        >
          <CardRows>
            {lists.map(({ id, title }) => (
              <OptionRow
                key={id}
                title={title}
                chosen={id === chosenId}
                onPress={() => choose(id)}
              />
            ))}
          </CardRows>
          {lists.length === 0 && <Hint>{t('reminders.noLists')}</Hint>}
          <Button kind="quiet" label={t('common.cancel')} onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
