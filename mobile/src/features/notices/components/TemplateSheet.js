import { useTranslation } from 'react-i18next';
import { IconButton, List, ListRow, Section, Sheet, Text, WaitingBadge, confirm } from '../../../components';
import { useNoticeWrites, useTemplates } from '../staffNoticesApi';

const BUILT_IN_KEYS = ['weather', 'facility', 'registration'];

const TemplateSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const { deleteTemplate } = useNoticeWrites();
  const templates = useTemplates().data?.items ?? [];
  const builtInTemplates = BUILT_IN_KEYS.map(key => ({
    title: t(`notices.templates.${key}Title`),
    body: t(`notices.templates.${key}Body`),
  }));

  const confirmDelete = async template => {
    const isConfirmed = await confirm({
      title: t('notices.templates.delete', { title: template.title }),
      body: t('notices.templates.deleteBody'),
      action: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteTemplate(template);
  };

  return (
    <Sheet title={t('notices.templates.title')} onClose={onClose}>
      {templates.length ? (
        <List>
          {templates.map(template => (
            <ListRow
              key={template.id}
              title={template.title}
              subtitle={template.body}
              badge={<WaitingBadge record={`noticeTemplate:${template.id}`} />}
              onPress={() => onSelect(template)}
              action={
                <IconButton
                  icon="trash-can-outline"
                  tone="muted"
                  label={t('notices.templates.delete', { title: template.title })}
                  onPress={() => confirmDelete(template)}
                />
              }
            />
          ))}
        </List>
      ) : (
        <Text tone="muted">{t('notices.templates.empty')}</Text>
      )}
      <Section title={t('notices.templates.builtIn')}>
        <List>
          {builtInTemplates.map(template => (
            <ListRow
              key={template.title}
              title={template.title}
              subtitle={template.body}
              onPress={() => onSelect(template)}
            />
          ))}
        </List>
      </Section>
    </Sheet>
  );
};

export default TemplateSheet;
