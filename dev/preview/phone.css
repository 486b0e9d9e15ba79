@import "./fonts.css";

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  user-select: none;
}
* {
  scrollbar-width: none;
}
input {
  outline: none;
}

.window {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}
/* After authentication the lock's window is translucent, and the app shows through it. */
.window[inert]:not(.uncovered) {
  visibility: hidden;
}
/* react-native-web gives a Modal the z-index 9999. */
.above-sheets {
  z-index: 10000;
}

.screen-off {
  background: #000;
}

.system-app {
  align-items: center;
  justify-content: center;
  gap: 16px;
  background: Canvas;
  font: 16px Inter-Regular;
}
.system-app button {
  padding: 14px 32px;
  font: inherit;
}

.status-bar,
.home-indicator {
  position: absolute;
  pointer-events: none;
  mix-blend-mode: difference;
}
.status-bar {
  inset: 0 22px auto;
  display: flex;
  align-items: center;
  gap: 4px;
  color: #fff;
  font: 14px Inter-Medium;
}
.status-bar span {
  flex: 1;
}
.home-indicator {
  bottom: 6px;
  left: calc(50% - 48px);
  width: 96px;
  height: 4px;
  border-radius: 2px;
  background: #666;
}
