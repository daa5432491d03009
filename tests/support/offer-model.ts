/**
 * What should become of one request and its offers, written from the rules alone: it shares nothing with the server,
 * not even the transition table. Each action gives the HTTP status that the server owes.
 */
export class RequestModel {
    stored = 'open';
    isPastItsTime = false;
    offers = [];
    /** Event types in each merchant's thread, and push kinds for each person, oldest first. */
    threads = {};
    pushes = {};
    suspended = new Set();
    submissions = new Set();

    get status() {
        return this.stored === 'open' && this.isPastItsTime ? 'expired' : this.stored;
    }

    statusOf({ stored }) {
        return stored === 'sent' && this.isPastItsTime ? 'expired' : stored;
    }

    availabilityOf(offer) {
        const shown = { sent: 'available', accepted: 'reserved', sold: 'sold' }[this.statusOf(offer)];
        return this.suspended.has(offer.merchant) ? undefined : shown;
    }

    price({ merchant, price, clientId }) {
        if (this.suspended.has(merchant)) return 403;
        const submission = clientId && `${merchant} ${clientId}`;
        if (this.submissions.has(submission)) return 200;
        if (this.status !== 'open') return 409;
        if (submission) this.submissions.add(submission);
        const held = this.offers.find((offer) => offer.merchant === merchant && offer.stored === 'sent');
        if (held) return this.edit({ offer: held, price });
        const offer = { merchant, price, stored: 'sent', version: 1 };
        this.offers.push(offer);
        this.#note(offer, 'offered');
        this.#push('customer', 'offer_new');
        return 201;
    }

    edit({ offer, price }) {
        if (this.suspended.has(offer.merchant)) return 403;
        if (this.statusOf(offer) !== 'sent') return 409;
        if (offer.price === price) return 200;
        Object.assign(offer, { price, version: offer.version + 1 });
        this.#note(offer, 'changed');
        this.#push('customer', 'offer_changed');
        return 200;
    }

    mark({ offer, status }) {
        if (this.suspended.has(offer.merchant)) return 403;
        if (this.statusOf(offer) !== (status === 'withdrawn' ? 'sent' : 'accepted')) return 409;
        return this.#move(offer, status);
    }

    accept({ offer, isStale }) {
        if (this.statusOf(offer) !== 'sent' || this.suspended.has(offer.merchant) || isStale) return 409;
        this.#move(offer, 'accepted');
        this.#push(offer.merchant, 'offer_accepted');
        return this.#end('fulfilled');
    }

    decline({ offer }) {
        const status = { sent: 'rejected', accepted: 'not_sold' }[this.statusOf(offer)];
        return status ? this.#move(offer, status) : 409;
    }

    close() {
        return this.status === 'open' ? this.#end('closed') : 409;
    }

    age() {
        this.isPastItsTime = true;
    }

    setStanding({ merchant, status }) {
        if (status === 'suspended') this.suspended.add(merchant);
        else this.suspended.delete(merchant);
    }

    #end(status) {
        this.stored = status;
        for (const offer of this.offers) if (offer.stored === 'sent') this.#move(offer, 'rejected');
        return 200;
    }

    #move(offer, status) {
        offer.stored = status;
        this.#note(offer, status);
        if (status === 'not_sold') this.#reopen();
        return 200;
    }

    #reopen() {
        this.stored = 'open';
        if (this.isPastItsTime) return;
        for (const [merchant, events] of Object.entries(this.threads)) {
            const lost = events.at(-1).type === 'rejected';
            if (lost && !this.suspended.has(merchant)) this.#push(merchant, 'request_reopened');
        }
    }

    #note({ merchant, price }, type) {
        (this.threads[merchant] ??= []).push({ type, price });
    }

    #push(person, kind) {
        (this.pushes[person] ??= []).push(kind);
    }
}
