import { useMutation } from '@tanstack/react-query';
import { reviewForm, type ReviewForm } from '@toptan/contract/reviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { writeReview } from '@/api/endpoints/community';
import { refusalIn } from '@/api/failure';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { StarPicker } from '@/components/community/StarPicker';
import { AppText } from '@/components/ui/AppText';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { goBack, idFromRoute } from '@/lib/navigation';
import { serverData } from '@/lib/server-data';
import { useMember } from '@/stores/session';
import { showToast } from '@/stores/toast';

export default function WriteReviewRoute(): ReactNode {
  const { t } = useTranslation();
  const { lineId, title } = useLocalSearchParams();
  const member = useMember();
  const form = useSchemaForm(reviewForm, { stars: 0, text: '' });
  const stars = useController({ control: form.control, name: 'stars' });
  const guard = useLeaveGuard(form.formState.isDirty);
  const sending = useMutation({
    mutationFn: (values: ReviewForm) => writeReview(idFromRoute(lineId), values),
    onSuccess() {
      // A review changes its order, its product, its store and every list that shows their ratings.
      void serverData.invalidateQueries();
      showToast(t('community.reviewSent'));
      guard.release();
      goBack();
    },
  });
  const submit = form.handleSubmit((values) => sending.mutate(values));

  if (!member) {
    return <SignInPrompt title={t('community.writeReview')} icon="star" message={t('community.signInToReview')} />;
  }
  const footer = (
    <>
      {refusalIn(sending.error, 'NOT_FOUND') ? (
        <Notice kind="error" text={t('community.notYourOrder')} />
      ) : (
        <FailureNotice error={sending.error} />
      )}
      <OnlineButton label={t('community.send')} busy={sending.isPending} onPress={submit} />
    </>
  );
  return (
    <ScreenFrame title={t('community.writeReview')} back footer={footer}>
      {!!title && <AppText variant="strong">{title}</AppText>}
      <StarPicker value={stars.field.value} onChange={stars.field.onChange} invalid={stars.fieldState.invalid} />
      <FormField
        control={form.control}
        name="text"
        label={t('community.reviewText')}
        hint={t('community.reviewHint')}
        multiline
      />
      {guard.dialog}
    </ScreenFrame>
  );
}
