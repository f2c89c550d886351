import { BODY_MAX, TITLE_MAX } from '@pinnie/rules/notices';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, TextField, confirm } from '../../../components';
import { useNoticeWrites } from '../staffNoticesApi';
import TemplateSheet from './TemplateSheet';

const TEXT_FIELDS = ['title', 'body'];

const MessageFields = ({ form }) => {
  const { t } = useTranslation();
  const { saveTemplate } = useNoticeWrites();
  const [isSheetOpen, setSheetOpen] = useState(false);

  const applyTemplate = async template => {
    const hasText = form.getValues(TEXT_FIELDS).some(Boolean);
    const question = {
      title: t('notices.templates.replaceTitle'),
      body: t('notices.templates.replaceBody'),
      action: t('notices.templates.replace'),
    };
    if (hasText && !(await confirm(question))) return;
    for (const name of TEXT_FIELDS) form.setValue(name, template[name], { shouldDirty: true, shouldValidate: true });
    setSheetOpen(false);
  };
  const saveAsTemplate = async () => {
    if (await form.trigger(TEXT_FIELDS)) await saveTemplate(pick(form.getValues(), TEXT_FIELDS));
  };

  return (
    <>
      <TextField
        form={form}
        name="title"
        label={t('notices.composer.titleField')}
        limit={TITLE_MAX}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <TextField form={form} name="body" label={t('notices.composer.bodyField')} limit={BODY_MAX} multiline />
      <Row wrap>
        <Button
          kind="secondary"
          icon="text-box-multiple-outline"
          label={t('notices.templates.title')}
          onPress={() => setSheetOpen(true)}
        />
        <Button kind="quiet" label={t('notices.templates.save')} onPress={saveAsTemplate} />
      </Row>
      {isSheetOpen && <TemplateSheet onSelect={applyTemplate} onClose={() => setSheetOpen(false)} />}
    </>
  );
};

export default MessageFields;
