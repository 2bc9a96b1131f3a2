export const models = {
  title: 'Custom models',
  hint: 'SunSpec models and register maps',
  section: 'SunSpec models',
  import: 'Import a model',
  empty: 'No custom models yet. Import a maker’s SunSpec JSON file.',
  imported: (id: number): string => `Model ${id} imported`,
  rejected: 'The file was not imported',
  unreadable: (reason: string): string => `The file could not be read: ${reason}`,
  facts: (id: number, when: string, isReplacement: boolean): string =>
    `Model ${id} · imported ${when}${isReplacement ? ' · replaces the built-in one' : ''}`,
  replace: 'Replace',
  replaceBuiltIn: {
    title: (id: number): string => `Replace built-in model ${id}?`,
    body: (label: string): string =>
      `Devices will be read with your file in place of “${label}”. Deleting it brings the built-in model back.`,
  },
  replaceImported: {
    title: (id: number): string => `Replace model ${id}?`,
    body: (label: string): string => `Your earlier import, “${label}”, will be deleted.`,
  },
  deleteOne: (id: number): string => `Delete model ${id}`,
  deleteTitle: (id: number): string => `Delete model ${id}?`,
  deleteBody: (isReplacement: boolean): string =>
    isReplacement
      ? 'The built-in model will be used again.'
      : 'Its registers will show as raw words.',
};
