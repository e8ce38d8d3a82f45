export const STATUS_APPEARANCE = {
  draft: { tone: 'accent', icon: 'create-outline' },
  published: { tone: 'positive', icon: 'eye-outline' },
  unpublished: { tone: 'neutral', icon: 'eye-off-outline' },
} as const;
