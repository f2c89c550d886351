import { FILE_LIMITS } from '@pinnie/rules/imports';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreview, useRequest } from '../../api';
import { pickFile } from '../../services/files';

const NO_CHOICES = { columns: {}, dateOrder: null, meridiem: null, corrections: [], excludedLines: [] };
const MAX_BASE64_LENGTH = Math.ceil((FILE_LIMITS.megabytes * 2 ** 20) / 3) * 4;

function mergeCorrections(corrections, additions) {
  const byLine = new Map(corrections.map(correction => [correction.line, correction]));
  for (const addition of additions) byLine.set(addition.line, { ...byLine.get(addition.line), ...addition });
  return [...byLine.values()];
}

/** Holds the chosen file and the admin's corrections, and previews them whenever they change. */
export function useScheduleImport(leagueId) {
  const { t } = useTranslation();
  const request = useRequest();
  const [file, setFile] = useState(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const body = leagueId && file ? { leagueId, file, ...choices } : null;
  const updateChoices = changes => setChoices({ ...choices, ...changes });

  async function chooseFile() {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    if (pickedFile.base64.length > MAX_BASE64_LENGTH) throw new Error(t('imports.tooLarge', FILE_LIMITS));
    setFile(pickedFile);
    setChoices(NO_CHOICES);
  }

  return {
    file,
    choices,
    preview: usePreview('/schedule/import/preview', body),
    chooseFile,
    updateChoices,
    correctLines: additions => updateChoices({ corrections: mergeCorrections(choices.corrections, additions) }),
    toggleExcluded: lineNumbers => updateChoices({ excludedLines: xor(choices.excludedLines, lineNumbers) }),
    submitImport: () => request({ method: 'POST', url: '/schedule/import', data: body }),
  };
}
