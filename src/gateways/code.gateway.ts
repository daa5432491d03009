import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { withoutBrackets } from '../config/addresses';
import type { Settings } from '../config/settings';
import { postToRelay } from './relay.gateway';

export interface CodeMessage {
    to: string;
    code: string;
    subject: string;
    text: string;
}

export type CodeSender = (message: CodeMessage) => Promise<void>;

/** A deployment may lack one of the two. */
export type CodeSenders = Record<'phone' | 'email', CodeSender | undefined>;

const MAIL_TIMEOUT_MS = 10_000;

const printInTerminal: CodeSender = ({ to, code }) => Promise.resolve(console.log(`Sign-in code for ${to}: ${code}`));

function sendBySms(settings: Settings, relayUrl: string): CodeSender {
    return ({ to, code, text }) => postToRelay(settings, relayUrl, `sms_${randomUUID()}`, { to, code, text });
}

function sendByMail({ MAIL_FROM, PUBLIC_URL }: Settings, smtpUrl: string): CodeSender {
    const { protocol, hostname, port, username, password, searchParams } = new URL(smtpUrl);
    const requireTLS = searchParams.has('requireTLS');
    const transport = createTransport({
        host: withoutBrackets(hostname),
        port: Number(port) || undefined,
        secure: protocol === 'smtps:',
        requireTLS,
        // The settings allow plain SMTP only on loopback, where a mail server's certificate is seldom a valid one.
        ignoreTLS: !requireTLS,
        auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
        connectionTimeout: MAIL_TIMEOUT_MS,
        greetingTimeout: MAIL_TIMEOUT_MS,
        socketTimeout: MAIL_TIMEOUT_MS
    });
    const from = MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;
    return async ({ to, subject, text }) => void (await transport.sendMail({ from, to, subject, text }));
}

export function createCodeSenders(settings: Settings): CodeSenders {
    const { PUBLIC_URL, SMS_RELAY_URL, SMTP_URL } = settings;
    const inTrial = PUBLIC_URL ? undefined : printInTerminal;
    return {
        phone: SMS_RELAY_URL ? sendBySms(settings, SMS_RELAY_URL) : inTrial,
        email: SMTP_URL ? sendByMail(settings, SMTP_URL) : inTrial
    };
}
