export const tasks = {
  yourBasket: 'your basket',
  added: 'Added “{{title}}” to {{place}}.',
  saved: 'Saved “{{title}}”.',
  moved_one: 'Moved “{{title}}” to {{place}}.',
  moved_other: 'Moved {{count}} tasks to {{place}}.',
  movedToTop: 'Moved “{{title}}” to the top.',
  finished: {
    done: '“{{title}}” is done. One more yuzu.',
    tried: 'You tried “{{title}}”. That counts.',
  },
  reopened: '“{{title}}” is open again.',
  deleted: 'Deleted “{{title}}”.',
  letGo_one: 'Let go of “{{title}}”.',
  letGo_other: 'Let go of {{count}} tasks.',
} as const;
