/** The pages under Content, by their route. */
export const MENU_ICONS = {
  hours: 'time-outline',
  closures: 'calendar-clear-outline',
  requests: 'file-tray-outline',
  invite: 'mail-outline',
  templates: 'document-text-outline',
  articles: 'book-outline',
  displays: 'qr-code-outline',
  practice: 'options-outline',
  team: 'people-outline',
} as const;
