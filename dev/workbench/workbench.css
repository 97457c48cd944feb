.workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  justify-content: center;
  color-scheme: light dark;
}
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  flex-direction: column;
  position: relative;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.waiting,
.controls {
  color: light-dark(#1e293b, #f1f5f9);
  font:
    13px/1.5 Inter-Regular,
    system-ui,
    sans-serif;
}
.waiting {
  margin: auto;
}
.controls {
  display: none;
}

@media (min-width: 760px) {
  .workbench {
    align-items: center;
    gap: 40px;
    background: light-dark(#ece6f6, #07030d);
  }
  .phone {
    flex: 0 0 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 40px;
    box-shadow:
      0 0 0 8px light-dark(#1a1a2e, #2b2547),
      0 24px 60px #5b21b640;
  }
  .controls {
    display: block;
    width: 280px;
    max-height: min(844px, 100vh - 40px);
    overflow-y: auto;
  }
}

.controls h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
.controls details {
  padding: 8px 0;
  border-top: 1px solid #8884;
}
.controls summary {
  cursor: pointer;
  font-weight: 600;
}
.controls label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  margin-top: 6px;
}
.controls button,
.controls a {
  display: inline-block;
  margin: 6px 6px 0 0;
}

.systemPrompt {
  position: absolute;
  z-index: 1;
  top: 24px;
  left: calc(50% - 130px);
  display: grid;
  width: 260px;
  overflow: hidden;
  border-radius: 20px;
  background: #1c1c1e;
  color: #fff;
  font:
    15px/44px system-ui,
    sans-serif;
  text-align: center;
  box-shadow: 0 12px 40px #0006;
}
.systemPrompt button {
  border: 0;
  border-top: 1px solid #fff3;
  background: none;
  color: #8ab4ff;
  font: inherit;
  cursor: pointer;
}
