import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

type Question = { title: string; body: string; yes: string; no?: string };
type Asked = Question & { resolve: (agreed: boolean) => void };

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(async () => false);

/** Asks before something is lost, and resolves to whether the user agreed. */
export const useConfirm = () => use(ConfirmContext);

type Props = { children: ReactNode };

export function ConfirmProvider({ children }: Props) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean) {
    setAsked(null);
    asked?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog title={asked.title} body={asked.body} onDismiss={() => answer(false)}>
          <Button kind="careful" label={asked.yes} onPress={() => answer(true)} />
          <Button
            kind="main"
            label={asked.no ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
