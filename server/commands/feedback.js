import { openDatabase } from '../db/index.js';
import { UserError } from '../errors.js';
import { describeFeedback } from '../feedback/describe.js';
import { createFeedbackInbox } from '../feedback/inbox.js';

export async function feedbackCommand(settings, { after = '0', logs }) {
  if (!/^\d{1,15}$/.test(after)) throw new UserError('--after takes the number of an entry.');
  const db = await openDatabase(settings);
  try {
    let isEmpty = true;
    for await (const entry of createFeedbackInbox(db).read(Number(after))) {
      console.log(`${describeFeedback({ ...entry, log: logs && entry.log })}\n`);
      isEmpty = false;
    }
    if (isEmpty) console.log('No feedback.');
  } finally {
    await db.close();
  }
}
