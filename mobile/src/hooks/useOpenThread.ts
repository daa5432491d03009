import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { callApi } from '../services/api';
import { conversationKey, findConversation, refreshChats } from '../services/chat-cache';
import { useSessionStore } from '../stores/session.store';
import { useAction, type Action } from './useAction';

/** Opens the thread with a request's customer. One that he already has opens offline too. */
export function useOpenThread(): Action<string> {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const userId = useSessionStore((session) => session.userId);
    return useAction(async (requestId: string) => {
        const conversation =
            findConversation((known) => known.requestId === requestId && known.merchantId === userId) ??
            (await callApi('startConversation', { input: { requestId } }));
        queryClient.setQueryData(conversationKey(conversation.id), conversation);
        refreshChats();
        navigation.navigate('Thread', { conversationId: conversation.id });
    });
}
