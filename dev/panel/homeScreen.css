.controls .banner {
  display: grid;
  width: 100%;
  padding: 8px 12px;
  border: 0;
  border-radius: 14px;
  background: Canvas;
  font: inherit;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.home-screen {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin-top: 10px;
}
.widget {
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  min-height: 158px;
  padding: 14px;
  border-radius: 24px;
}
.controls .widget button {
  display: flex;
  min-width: 0;
  flex-direction: column;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.widget b {
  font: 16px/1.25 Inter-Bold;
}
.widget small {
  font-size: 12px;
}

.widget.today {
  background: var(--surface);
  color: var(--text);
}
.today header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 4px;
}
.today small,
.today p {
  color: var(--secondary);
}
.today p {
  margin: auto;
}
.controls .today button.plus {
  width: 32px;
  height: 32px;
  align-items: center;
  border-radius: 50%;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 20px;
}
.controls .today button.row {
  min-height: 26px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
}
.today .row span {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.today .row i {
  box-sizing: border-box;
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-radius: 7px;
  color: var(--accent);
}
.today .row.event i {
  width: 4px;
  margin: 0 5px;
}
.today .row.overdue :is(i, small) {
  color: var(--danger);
}

.widget.next {
  width: 158px;
  color: var(--onPrimary);
}
.widget.next button {
  flex: 1;
}
.widget.next b {
  max-height: 3lh;
  margin: auto 0 2px;
  overflow: hidden;
}
