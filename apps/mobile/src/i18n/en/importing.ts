export const importing = {
  export: {
    title: 'How to export a chat',
    whatsapp: {
      open: {
        ios: 'Open the chat and tap their name',
        android: 'Open the chat and tap ⋮, then More',
      },
      choose: 'Tap Export chat, then Without media',
      tip: 'No Export chat? Turn off Advanced chat privacy for that chat.',
    },
    line: {
      open: {
        ios: 'Open the chat and tap ☰, then Settings',
        android: 'Open the chat and tap ☰, then Settings',
      },
      choose: 'Tap Export chat history',
      tip: 'On a computer, scroll up to load the chat, then choose Save chat.',
    },
    kakao: {
      open: {
        ios: 'Open the chat and tap ☰, then the gear',
        android: 'Open the chat and tap ☰, then the gear',
      },
      choose: 'Tap Export Messages and send text only',
      tip: 'Exports from Windows (.txt) and Mac (.csv) work too.',
    },
    finish: {
      ios: 'Save it to Files and choose it here',
      android: 'Pick Warmread in the share menu',
    },
    formats: 'One-to-one chats · .txt, .zip or .csv · up to 50 MB',
  },
  import: {
    title: 'Import',
    reading: 'Reading your chat',
    staysHere: 'This happens on your phone. Nothing is uploaded.',
    skipped:
      '{{count, number}} messages were skipped because their dates are written in another format.',
    skipped_one:
      '{{count, number}} message was skipped because its date is written in another format.',
    chooserFailed: 'Couldn’t open the file chooser. Please try again.',
    shareFailed: 'Couldn’t read what was shared. Save the export, then use Choose a file.',
    refusal: {
      unreadable: {
        title: 'Couldn’t read this file',
        body: 'It may be damaged, password-protected or not fully downloaded. Export it again, save it to this phone, then use Choose a file.',
      },
      fileTooLarge: {
        title: 'This file is too large',
        body: 'Warmread opens up to 50 MB. Export the chat again without media.',
      },
      emptyFile: {
        title: 'This file is empty',
        body: 'Export the chat again, and let the export finish before you open it.',
      },
      unsupportedFormat: {
        title: 'This format isn’t supported',
        body: 'Choose a .txt, .zip or .csv exported from WhatsApp, LINE or KakaoTalk. If you saved it again in another program, it must be saved as UTF-8.',
      },
      groupChat: {
        title: 'This looks like a group chat',
        body: 'More than two people write in it, including {{senders}}. Choose a chat between just the two of you.',
      },
      tooFewMessages: {
        title: 'Too few messages',
        body: 'A chat needs at least 10 messages; calls and notices don’t count. Choose a longer one.',
      },
      oneSender: {
        title: 'Only one person writes here',
        body: 'There are no replies to compare. Choose a chat that you’ve both written in.',
      },
    },
  },
  participants: {
    title: 'Who’s who',
    whichIsYou: 'Which one is you?',
    thisIsMe: 'This is me',
    dates: 'Check the dates',
    datesHint: 'This file’s dates can be read two ways. Which range is right?',
    dayFirst: 'Day before month',
    monthFirst: 'Month before day',
    saveUnder: 'Save it under',
    newPerson: 'A new person',
    addsToHistory: 'Adds this export to their history',
    search: 'Find someone else',
    nickname: 'Nickname for them',
    nicknameHint: 'Optional. It never leaves this phone.',
    hide: 'Other names to hide',
    hideHint:
      'Real names and pet names that you use in the chat, with commas between. They’re masked before an AI reading.',
    hideFor: { self: 'Your other names', other: 'Their other names' },
    pickFirst: 'Pick your name to continue',
    save: 'See the stats',
  },
};
