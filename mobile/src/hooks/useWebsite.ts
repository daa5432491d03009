import { addressOf } from '../services/server-address';
import { useLanguage } from './useLanguage';

/** The address of one of the website's pages, in the app's language. */
export function useWebsiteAddress(): (path: string) => string {
    const { language } = useLanguage();
    return (path) => addressOf(`${path}?lang=${language}`);
}
