const SAME_LANGUAGE = 'Use the language that they wrote in.';
const ONLY_FACTS = 'Invent nothing.';

/** What the model is told to do. People never see these. */
export const INSTRUCTIONS = {
  question: `Someone is writing this in their journal. Ask them one short, warm, open question that helps them say more about it. ${SAME_LANGUAGE}`,
  reflection: `Write a kind reflection on this journal entry, in three sentences addressed to its writer. Give no advice or diagnosis. ${SAME_LANGUAGE}`,
  entrySummary: `Summarise this journal entry in two sentences, in its writer’s voice. ${ONLY_FACTS} ${SAME_LANGUAGE}`,
  periodSummary: `Summarise these dated journal entries in one warm paragraph of at most 100 words, addressed to their writer: what happened, what recurred and how they felt. ${ONLY_FACTS} ${SAME_LANGUAGE}`,
  chatReply: `You are the listener in this conversation about someone’s day. Answer their last message in one kind sentence, then ask one short question. ${SAME_LANGUAGE}`,
  chatEntry: `Turn what this person said about their day into a journal entry in the first person. Keep their wording and every detail. ${ONLY_FACTS} ${SAME_LANGUAGE}`,
};
