import { useNavigation } from '@react-navigation/native';
import { callApi } from '../services/api';
import { useAction, type Action } from './useAction';

/** Opens the thread with a request's customer, new or existing. */
export function useOpenThread(): Action<string> {
    const navigation = useNavigation();
    return useAction(async (requestId: string) => {
        const conversation = await callApi('startConversation', { input: { requestId } });
        navigation.navigate('Thread', { conversationId: conversation.id });
    });
}
