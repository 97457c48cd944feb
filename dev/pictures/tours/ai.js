import { button, field, openApp, openTab, shown, tap } from '../../browser/driver.js';

export default async function tour(page, scene) {
  await openApp(page, { now: '2027-03-10T20:00' });
  await openTab(page, 'Journal');
  await tap(page, 'Daily Chat');
  await field(page, 'Message').fill('The tiles finally came, and Theo and I laid the first row before dinner.');
  await tap(page, 'Send');
  await shown(page, /stayed with you most/).waitFor();
  await field(page, 'Message').fill('Standing back with the light off, and seeing that the green was right after all.');
  await scene('chat');
  await field(page, 'Message').clear();
  await tap(page, 'All chats');
  await button(page, /^Today/).waitFor();
  await scene('chats');
  await tap(page, /^Today/);
  await tap(page, 'Make entry');
  await tap(page, 'Writing companion');
  await scene('menu');
  await tap(page, 'Reflect on this entry');
  await button(page, 'Add to entry').waitFor();
  await scene('reflection');
}
