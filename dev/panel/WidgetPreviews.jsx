import './homeScreen.css';

import { useEffect, useState } from 'react';

import { palettes } from '../../mobile-app/constants/theme.js';
import { PLANNER_LINK, QUICK_ADD_LINK } from '../../mobile-app/features/widgets/model/index.js';
import { addMinutes, localWallClock } from '../../mobile-app/utils/dates/index.js';
import { clock, links, widgets } from '../standIns/index.js';
import { createKnob } from '../standIns/knob.js';
import { Choice, useKnob } from './controls.jsx';

const ROWS = 4;
const COLORS = Object.fromEntries(
  ['surface', 'text', 'secondary', 'accent', 'danger', 'primary', 'onPrimary'].map((name) => [
    `--${name}`,
    `light-dark(${palettes.light[name]}, ${palettes.dark[name]})`,
  ]),
);
const GRADIENT = `linear-gradient(135deg, ${palettes.light.brandGradient})`;

const hoursLater = createKnob(0);

const pageAt = (pages, now) => pages.findLast(({ from }) => from <= now) ?? pages[0];

/** Drawn only while open, so that a search of the page finds each title once. */
export function WidgetPreviews() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details onToggle={({ target }) => setIsOpen(target.open)}>
      <summary>Widgets</summary>
      <Choice label="Hours from now" knob={hoursLater} values={[0, 3, 6, 12, 24, 72, 360]} />
      {isOpen && <HomeScreen />}
    </details>
  );
}

/** Both widgets, from the sealed snapshot, by the same steps as their native code. */
function HomeScreen() {
  const stored = useKnob(widgets.stored);
  const now = addMinutes(localWallClock(clock.now()), useKnob(hoursLater) * 60);
  const [snapshot, setSnapshot] = useState(null);
  useEffect(() => void widgets.read().then(setSnapshot), [stored]);
  if (!snapshot) return <p>No snapshot yet.</p>;
  return (
    <div className="home-screen" style={COLORS}>
      <TodayWidget page={pageAt(snapshot.today, now)} more={snapshot.more} now={now} />
      <NextWidget page={pageAt(snapshot.next, now)} />
    </div>
  );
}

function TodayWidget({ page, more, now }) {
  const rows = page.rows.filter(({ until }) => !until || until > now);
  const hidden = Math.max(0, rows.length - ROWS) + page.unlisted;
  return (
    <section className="widget today" aria-label="Today widget">
      <header>
        <button onClick={() => links.tap(PLANNER_LINK)}>
          <b>{page.heading}</b>
          <small>{page.summary}</small>
        </button>
        <button className="plus" aria-label="Add" onClick={() => links.tap(QUICK_ADD_LINK)}>
          +
        </button>
      </header>
      {rows.slice(0, ROWS).map((row) => (
        <button key={row.link} className={`row ${row.kind}`} onClick={() => links.tap(row.link)}>
          <i />
          <span>{row.title}</span>
          <small>{row.time}</small>
        </button>
      ))}
      {hidden > 0 && <small>{more.replace('#', hidden)}</small>}
      {rows.length + hidden === 0 && <p>{page.empty}</p>}
    </section>
  );
}

function NextWidget({ page }) {
  return (
    <section className="widget next" aria-label="Next event widget" style={{ background: GRADIENT }}>
      <button onClick={() => links.tap(page.link)}>
        <small>{page.label}</small>
        <b>{page.title}</b>
        <small>{page.time}</small>
        <small>{page.place}</small>
      </button>
    </section>
  );
}
