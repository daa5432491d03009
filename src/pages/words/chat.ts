import { defineWords } from './define';

export const chatWords = defineWords({
    noChats: { en: 'No chats yet', ar: 'لسه مفيش محادثات' },
    noChatsHint: {
        en: 'A chat starts when a trader prices your request or asks about it.',
        ar: 'المحادثة بتبدأ لما تاجر يسعّر طلبك أو يسألك عليه.'
    },
    unread: { en: 'Unread:', ar: 'ما اتقراش:' },
    messages: { en: 'Messages', ar: 'الرسايل' },
    older: { en: 'Older messages', ar: 'رسايل أقدم' },
    newest: { en: 'Newest messages', ar: 'أحدث الرسايل' },
    message: { en: 'Message', ar: 'رسالتك' },
    addPhoto: { en: 'Add a photo', ar: 'ضيف صورة' },
    send: { en: 'Send', ar: 'ابعت' },
    delivered: { en: 'Delivered', ar: 'وصلت' },
    read: { en: 'Read', ar: 'اتقرت' }
});
