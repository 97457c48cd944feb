import { button, field, openApp, openTab, shown, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
  await tap(page, 'More');
  await tap(page, 'Summarise a week or month');
  await button(page, 'Last week').waitFor();
  await scene('summaries');
  await tap(page, 'Close');
  await tap(page, 'Daily Chat');
  await button(page, 'It was a good day').waitFor();
  await scene('chat-empty');
  await tap(page, 'All chats');
  await shown(page, 'No chats yet').waitFor();
  await scene('chats-empty');
  await button(page, 'Chat about today').first().click();
  await field(page, 'Message').fill('The tiles finally came, and Theo and I laid the first row before dinner.');
  await tap(page, 'Send');
  await shown(page, /stayed with you most/).waitFor();
  await field(page, 'Message').fill('Standing back with the light off, and seeing that the green was right after all.');
  await scene('chat');
  await field(page, 'Message').clear();
  await tap(page, 'All chats');
  await button(page, /^The tiles/).waitFor();
  await scene('chats');
  await tap(page, /^The tiles/);
  await tap(page, 'Make entry');
  await tap(page, 'Writing companion');
  await scene('menu');
  await tap(page, 'Reflect on this entry');
  await button(page, 'Add to entry').waitFor();
  await scene('reflection');
  await tap(page, 'Add to entry');
  await page.evaluate(() => window.standIns.aiEngine.state.set('slow'));
  await tap(page, 'Ask me more about this');
  await button(page, 'Cancel').waitFor();
  await scene('thinking');
}
