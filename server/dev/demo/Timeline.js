import { randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import { addDays } from '../../../domain/dates.js';

/** Collects what the demo's members did and when. The seed replays it through the real push. */
export class Timeline {
  events = [];
  photos = [];
  #timeZone;
  #now;

  constructor({ sites, members }, timeZone, now) {
    this.sites = sites;
    this.members = members;
    this.#timeZone = timeZone;
    this.#now = now;
    this.today = moment.tz(now, timeZone).format('YYYY-MM-DD');
  }

  /** Returns the site date `dayOffset` days from today; negative offsets are in the past. */
  getDate(dayOffset) {
    return addDays(this.today, dayOffset);
  }

  /** Returns the instant at site time `time` on that date, but never a future one. */
  getInstant(dayOffset, time = '07:30') {
    const instant = moment.tz(`${this.getDate(dayOffset)} ${time}`, this.#timeZone).toISOString();
    return instant < this.#now ? instant : this.#now;
  }

  /** Returns the new record's ID. */
  create(at, member, entity, payload, recordId = randomUUID()) {
    this.events.push({ at, member, entity, recordId, payload, baseValues: null });
    return recordId;
  }

  /** Returns `photoKeys` for `member`'s uploads of `scenes`, which are names from photos.js. */
  addPhotos(member, scenes = []) {
    const photos = scenes.map((scene) => ({ member, scene, key: randomUUID() }));
    this.photos.push(...photos);
    return photos.map(({ key }) => key);
  }

  update(at, member, entity, recordId, baseValues, payload) {
    this.events.push({ at, member, entity, recordId, payload, baseValues });
  }
}
