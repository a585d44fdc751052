import { commentInput } from '@gablebook/rules/inputs/work-orders.js';
import { MAX_WORK_ORDER_PHOTOS } from '@gablebook/rules/work-orders/order.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentsField, TextField } from '@/components/fields';
import { FormSheet } from '@/components/modals';
import { Banner } from '@/components/ui';
import { useInputForm } from '@/hooks/useInputForm';
import { useUser } from '@/hooks/useUser';
import { createComment } from '@/store/endpoints/work-orders';
import FileField from '../../FileField';

export default function CommentSheet({ order, onClose }) {
  const { t } = useTranslation('workOrders');
  const { role } = useUser();
  const form = useInputForm({
    schema: commentInput,
    // A note on an unshared order is private, so it stays hidden if the order is shared later.
    defaultValues: { body: '', photoIds: [], private: !order.leaseId },
    draftKey: `work-order:${order.id}:${order.leaseId ? 'comment' : 'note'}`,
    onSubmit: (input, mutate) => mutate(createComment, { id: order.id, ...input }).then(onClose),
  });
  const isPrivate = useWatch({ control: form.control, name: 'private' });
  const { setFocus } = form;
  // `autoFocus` would run before the modal has recorded which element to return the focus to.
  useEffect(() => setFocus('body'), [setFocus]);
  const visibilityOptions = [
    { value: false, label: t('comment.shared') },
    { value: true, label: t('comment.private') },
  ];
  return (
    <FormSheet
      form={form}
      icon="chatbubble-outline"
      title={t(isPrivate ? 'comment.noteTitle' : 'comment.title')}
      submitLabel={t(isPrivate ? 'comment.saveNote' : 'comment.send')}
      onClose={onClose}
    >
      {role === 'landlord' && order.leaseId && (
        <SegmentsField name="private" label={t('comment.visibility')} options={visibilityOptions} />
      )}
      <TextField multiline name="body" label={t('comment.body')} />
      {isPrivate ? (
        <Banner tone="warning" icon="lock-closed-outline" text={t('comment.readers.private')} />
      ) : (
        <Banner
          icon="people-outline"
          text={t(`comment.readers.${role}`, { names: order.tenantNames })}
        />
      )}
      <FileField name="photoIds" label={t('photos')} maxCount={MAX_WORK_ORDER_PHOTOS} />
    </FormSheet>
  );
}
