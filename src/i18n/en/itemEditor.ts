export const itemEditorMessages = {} as const;
