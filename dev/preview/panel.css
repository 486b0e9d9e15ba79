@import "./fonts.css";

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 24px;
  background: #e4e6e8;
  color: #262626;
  font: 14px/20px Inter-Regular;
}
iframe.landscape {
  width: 780px;
  height: 360px;
}
iframe {
  width: 360px;
  height: 780px;
  flex: none;
  border: 10px solid #111;
  border-radius: 36px;
  background: #111;
  box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
}
aside {
  width: 320px;
}
h1 {
  margin: 0;
  font: 22px/32px Inter-Bold;
}
p {
  margin: 0;
  color: #555;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 12px 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  color: #696969;
  font: 12px Inter-SemiBold;
  text-transform: uppercase;
}
label {
  display: flex;
  flex: 1 0 45%;
  align-items: center;
  gap: 6px;
  accent-color: #268334;
}
label.fault {
  flex-grow: 0;
  flex-basis: 48%;
  justify-content: space-between;
}
label.wide {
  flex-basis: 100%;
  justify-content: space-between;
}
button {
  flex: 1 0 auto;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #e6f2e8;
  color: #1f7029;
  font: 14px Inter-SemiBold;
  cursor: pointer;
}
input,
select {
  font: inherit;
}
article {
  display: flex;
  gap: 8px;
  width: 100%;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
article img {
  height: 56px;
  border-radius: 6px;
}
