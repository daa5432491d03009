/** Lets a destination ask again at once, as if 30 seconds had passed since its last code. */
export function skipResendWait(server) {
    return server.sql(`update sign_in_codes set sent_at = least(sent_at, now() - interval '31 seconds')`);
}
