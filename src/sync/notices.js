import { PREFIXES } from './memberStorage.js';

/** What sync has to tell the user (a conflict or a missing photo), kept until it is dismissed. */
export function createNotices(storage, storedNotices) {
  let notices = storedNotices;
  const omitNotice = (id) => notices.filter((notice) => notice.id !== id);

  return {
    getAll: () => notices,

    async add(notice) {
      await storage.write(PREFIXES.notice + notice.id, notice);
      notices = [...omitNotice(notice.id), notice];
    },

    async remove(id) {
      await storage.remove([PREFIXES.notice + id]);
      notices = omitNotice(id);
    },
  };
}
