/* A phone draws scroll indicators over the content. */
* {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its layout. Without one, FlashList measures rows of no height and mounts them all. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

.desktop-preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  min-height: 0;
  padding: 24px;
  background: #e6e4dd;
  color: #11181c;
  font:
    14px/1.4 Inter,
    sans-serif;
}
.desktop-preview iframe {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #11181c;
  border-radius: 32px;
  box-shadow: 0 16px 48px #11181c40;
}
.desktop-preview aside {
  flex: 0 1 680px;
  overflow-y: auto;
}
.desktop-preview h1 {
  margin: 8px 0 0;
  font-size: 22px;
}
.desktop-preview h2 {
  margin: 0 0 6px;
  color: #5c656b;
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.desktop-preview .control-groups {
  columns: 300px;
  column-gap: 12px;
}
.desktop-preview section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
  break-inside: avoid;
}
.desktop-preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
.desktop-preview button,
.desktop-preview select {
  margin: 3px 6px 3px 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #e9f4f8;
  color: #087194;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.desktop-preview pre {
  max-height: 180px;
  margin: 6px 0 0;
  padding: 8px 10px;
  overflow-y: auto;
  border-radius: 8px;
  background: #f5f4f0;
  color: #5c656b;
  font:
    12px/1.5 Inter,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.date-time-picker {
  position: relative;
}
.date-time-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  opacity: 0;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  display: flex;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 6px 24px #11181c59;
}
.notification button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #11181c;
  font:
    14px/1.4 Inter,
    sans-serif;
  text-align: left;
}
.notification button:first-child {
  display: grid;
  flex: 1;
}
