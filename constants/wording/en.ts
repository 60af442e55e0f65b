// English, which uses the specification's words exactly.
import type { Bilingual } from '@/lib/model/choices';
import { enSetup } from './en-setup';
import { count } from './plural';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface DayParts {
  year: number | null;
  month: number;
  date: number;
  weekday: number;
}

export const en = {
  ...enSetup,
  appName: 'Nurse Document Checklist',
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
    separator: ', ',
    writeFailed: 'Could not save, so nothing was changed. Free up some space and try again.',
    actionFailed: 'That did not work. Please try again.',
  },
  disclaimer: {
    title: 'Disclaimer',
    body: 'This app organizes paperwork and gives no legal advice. Confirm the papers and deadlines with your employer or the authority.',
  },
  problems: {
    required: 'Fill this in',
    tooLong: 'This is too long. Shorten it to save.',
    notADate: 'Enter a complete, real date',
    pastDate: 'Choose today or a later date',
    duplicate: 'A category with this name already exists',
    noProcedure: 'Turn on at least one procedure',
  },
  dates: {
    day: ({ year, month, date, weekday }: DayParts): string =>
      `${WEEKDAYS[weekday]} ${date} ${MONTHS[month - 1]}${year ? ` ${year}` : ''}`,
    eraYear: (era: Bilingual, year: number): string => `${era.en} ${year}`,
    remaining: (days: number): string =>
      days === 0
        ? 'Due today'
        : days > 0
          ? `${count(days, 'day')} left`
          : `${count(-days, 'day')} late`,
    choose: 'Choose a date',
    none: 'No due date',
    clear: 'Clear the date',
  },
  tabs: { Home: 'Home', Documents: 'Documents', Deadlines: 'Deadlines', Settings: 'Settings' },
  states: { todo: 'To do', inProgress: 'In progress', done: 'Done' },
  urgencies: { overdue: 'Overdue', today: 'Today', within3Days: '≤3 days', withinWeek: '≤1 week' },
  launch: {
    failedTitle: 'Your checklist could not be opened',
    failedBody: 'Nothing has been changed or deleted. Try again, or restore a backup.',
    setAside: (total: number): string =>
      `${count(total, 'record')} could not be read and ${total === 1 ? 'was' : 'were'} set aside, not deleted. Everything else is here.`,
    otherTab: {
      title: 'Already open in another tab',
      body: 'Close the other tab, and your checklist will open here.',
    },
    insecure: {
      title: 'This address is not secure',
      body: 'Open the app over HTTPS, or on localhost.',
    },
    crashTitle: 'Something went wrong',
    crashBody: 'Your saved checklist is safe.',
  },
  home: {
    welcomeTitle: 'Make your checklist',
    welcomeBody:
      'Answer five questions to get your papers and their deadlines. Moving from another phone? Restore your backup in Settings.',
    startSetup: 'Start setup',
    countdown: (days: number): string =>
      days === 0
        ? 'Today'
        : days > 0
          ? `${count(days, 'day')} to go`
          : `${count(-days, 'day')} since`,
    progress: 'Progress',
    doneOfTotal: (done: number, total: number): string => `${done}/${total} done`,
    nextDeadlines: 'Next deadlines',
    nothingDue: 'Nothing is waiting on a date.',
  },
  target: {
    title: 'Target date',
    change: 'Change the target date',
    explanation: 'Generated items move with it. Dates that you set by hand stay.',
    shifted: (moved: number, stayed: number): string =>
      `${count(moved, 'date')} moved, ${stayed} stayed`,
  },
  documents: {
    total: (total: number): string => count(total, 'item'),
    shownOfTotal: (shown: number, total: number): string => `${shown} of ${total}`,
    search: 'Search titles and notes',
    clearSearch: 'Clear search',
    clear: 'Clear',
    clearFilters: 'Clear filters',
    add: 'Add item',
    addNamed: (title: string): string => `Add “${title}”`,
    noMatches: 'No matches',
    noMatchesBody: 'Try fewer words or filters.',
    emptyTitle: 'No items yet',
    emptyBody: 'Run setup for a checklist made for you, or add an item of your own.',
    stateButton: (title: string, state: string): string => `${title}: ${state}`,
    stateHint: (next: string): string => `Changes to ${next}`,
    reopened: (title: string): string => `“${title}” is back to To do`,
    notBefore: (day: string): string => `Not before ${day}`,
    marks: { photos: 'Has photos', notes: 'Has notes', number: 'Has a license number' },
    deleteTitle: (title: string): string => `Delete “${title}”?`,
    deleteBody: (photos: number): string =>
      photos > 0
        ? `Its ${count(photos, 'photo')} will be deleted too. This cannot be undone.`
        : 'This cannot be undone.',
  },
  deadlines: {
    open: (total: number): string => `${total} still to do`,
    later: 'Later',
    emptyTitle: 'No deadlines',
    emptyBody: 'Items with a due date appear here. Give one a date in Documents.',
  },
  editor: {
    newTitle: 'New item',
    editTitle: 'Edit item',
    title: 'Title',
    category: 'Category',
    state: 'State',
    dueDate: 'Due date',
    licenseNumber: 'License number',
    notes: 'Notes',
    guide: 'Guide',
    legalLimit: 'Legal limit',
    legalLimitPassed: 'The legal limit may already have passed. Ask as soon as you can.',
    followsTarget: (offsetDays: number): string =>
      `Follows the target date (${offsetDays === 0 ? 'the same day' : `${count(Math.abs(offsetDays), 'day')} ${offsetDays > 0 ? 'before' : 'after'}`})`,
    fixedDate: 'This date stays when the target date moves',
    fixErrors: 'Not saved. Check the marked fields.',
    saved: 'Saved',
    savedButHidden: 'Saved. The search or filters hide it.',
    discardTitle: 'Discard your changes?',
    discardBody: 'They have not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  photos: {
    title: 'Photos',
    privacy: 'Photos never leave this device.',
    camera: 'Camera',
    library: 'Library',
    numbered: (position: number): string => `Photo ${position}`,
    delete: 'Delete photo',
    missing: 'File missing',
    denied:
      'The app is not allowed to use the camera or photos. Allow it in the device settings; everything else still works.',
    openSettings: 'Open settings',
    failed: 'The photo could not be added. Check that it is an image and that there is free space.',
  },
  extract: {
    title: 'Paste & extract',
    text: 'Text to read',
    placeholder: 'Paste an email or the text of a license',
    nothingToPaste: 'Nothing to paste',
    refused: 'The clipboard could not be read. Paste into the box above.',
    nothingFound: 'No dates or numbers found',
    tooLong: (limit: number): string =>
      `This text is over ${limit.toLocaleString('en')} characters. Paste a shorter part.`,
    more: (total: number): string => `${total} more not shown. Paste a shorter part to reach them.`,
    apply: 'Apply',
    createItem: 'Create item',
  },
  summary: {
    screenTitle: 'Export',
    title: 'Submission summary',
    scopes: { all: 'All items', done: 'Done only' },
    goal: (goal: string): string => `Goal: ${goal}`,
    target: (day: string): string => `Target date: ${day}`,
    generated: (day: string): string => `Generated on ${day}`,
    noItems: 'There are no items to include.',
    copy: 'Copy',
    share: 'Share',
    print: 'Print',
    copied: 'Copied. Copied text can reach other apps and devices.',
  },
  settings: {
    checklist: 'Checklist',
    rerun: 'Re-run setup',
    data: 'Your data',
    backUp: 'Back up to JSON',
    dataNote:
      'Everything is stored only on this device. A backup file is the only way to move to a new phone, and photos do not go with it.',
  },
  categories: {
    title: 'Categories',
    seeded: {
      identity: 'Identity',
      license: 'License & Certificates',
      employment: 'Employment History',
      health: 'Health',
      application: 'Application Forms',
      other: 'Other',
    },
    name: 'Category name',
    add: 'New category',
    rename: 'Rename',
    renameHint: 'Tap one to rename it',
    saveName: 'Save name',
  },
  restore: {
    action: 'Restore from a JSON file',
    invalid: 'File is not a valid backup',
    confirmTitle: 'Replace all data?',
    confirmBody: (incoming: number, current: number, photos: number): string =>
      `The backup’s ${count(incoming, 'item')} will replace your ${count(current, 'item')}. ${count(photos, 'photo')} on this device will be deleted.`,
    confirmBodyUnopened: (incoming: number): string =>
      `The backup’s ${count(incoming, 'item')} will replace the checklist that could not be opened. Any photos on this device will be deleted.`,
    replaceAll: 'Replace all',
    doneTitle: 'Backup restored',
    noPhotos: 'Restored items carry no photos.',
    causes: {
      tooLarge: (megabytes: number): string => `It is larger than ${megabytes} MB.`,
      unreadable: 'It could not be read as text.',
      empty: 'It is empty.',
      notUtf8: 'It is not UTF-8 text. Use the original file, or save it again as UTF-8.',
      notJson: 'It is not JSON, or part of it is missing.',
      notOurs: 'It was not made by this app: it has no schemaVersion.',
      newerVersion: 'It was made by a newer version of this app. Update the app first.',
      badField: (path: string): string => `“${path}” is missing or has a wrong value.`,
      badItem: (position: number, field: string): string =>
        `In item ${position}, “${field}” is missing or has a wrong value.`,
      repeatedId: (id: string): string => `The id “${id}” is used twice.`,
      unknownCategory: (title: string): string =>
        `“${title}” is in a category that the file does not have.`,
    },
  },
  purchase: {
    title: 'Remove Ads',
    body: 'A one-time purchase that removes the banner for good. It unlocks nothing else: every feature is free.',
    buy: 'Buy',
    restore: 'Restore',
    owned: 'Ads are removed',
    bought: 'Thank you. Ads are removed for good.',
    restored: 'Your purchase was restored.',
    cancelled: 'Purchase cancelled. Nothing was changed.',
    nothingToRestore: 'No purchase was restored.',
    unavailable: 'Store unavailable, try later',
    testStore: 'Test store: no money is charged. It answers with:',
    outcomes: { success: 'Success', cancelled: 'Cancelled', unavailable: 'Unavailable' },
  },
};
