import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '../../../app/useApplication';
import { Button } from '../../../components/controls/Button';
import { describeFailure } from '../../../components/toast/describe-failure';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Screen } from '../../../components/layout/Screen';
import type { Owner } from '../../../storage/storage';
import { addToAccount, listUnownedWork } from '../../../sync/unowned-work';
import { StepHeading } from './StepHeading';
import { WorkList } from './WorkList';

interface AddWorkStepProps {
  owner: Owner;
  onDone: () => void;
}

/** Offers the device's other work to the account. Only guest work starts selected. */
export function AddWorkStep({
  owner,
  onDone,
}: AddWorkStepProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { storage } = useApplication();
  const [items] = useState(() => listUnownedWork(storage, owner.accountId));
  const guestItems = items.filter(item => item.ownerId === null);
  const [selectedIds, setSelectedIds] = useState(() =>
    guestItems.map(item => item.id),
  );
  const addition = useMutation({
    mutationFn: () =>
      addToAccount(
        storage,
        owner.accountId,
        items.filter(item => selectedIds.includes(item.id)),
      ),
  });
  const isDone = items.length === 0 || addition.isSuccess;
  useEffect(() => {
    if (isDone) {
      onDone();
    }
  }, [isDone, onDone]);

  function toggleItem(id: string): void {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
    );
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <Screen
      variant="form"
      header={
        <NavigationBar
          title={t('account.addWork.navigationTitle')}
          onClose={onDone}
        />
      }
      footer={
        <>
          {addition.error && (
            <InlineMessage message={describeFailure(addition.error, t)} />
          )}
          <View className="flex-row gap-2">
            <Button
              label={t('account.addWork.skip')}
              variant="link"
              size="compact"
              onPress={() => onDone()}
            />
            <Button
              label={t('account.addWork.submit', { count: selectedIds.length })}
              className="flex-1"
              isDisabled={selectedIds.length === 0}
              isLoading={addition.isPending}
              onPress={() => addition.mutate()}
            />
          </View>
        </>
      }
    >
      <StepHeading title={t('account.addWork.title')} mood="happy">
        {t('account.addWork.message', { email: owner.email })}
      </StepHeading>
      <WorkList
        title={t('account.addWork.guest')}
        items={guestItems}
        selectedIds={selectedIds}
        onToggle={toggleItem}
      />
      <WorkList
        title={t('account.addWork.otherAccount')}
        detail={t('account.addWork.copy')}
        items={items.filter(item => item.ownerId !== null)}
        selectedIds={selectedIds}
        onToggle={toggleItem}
      />
    </Screen>
  );
}
