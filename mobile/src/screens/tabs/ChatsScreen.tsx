import type { ReactNode } from 'react';
import { TabScreen } from '../../components/common/Screen';

export function ChatsScreen(): ReactNode {
    return <TabScreen title="Chats">{null}</TabScreen>;
}
