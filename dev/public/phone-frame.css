.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#d9d9e0, #1e1e26);
  color: light-dark(#121218, #f3f3f8);
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 10px solid #08080b;
  border-radius: 34px;
  overflow: hidden;
  box-shadow: 0 24px 60px rgb(0 0 0 / 30%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
  display: block;
}
.desk aside {
  width: 240px;
}
.desk h1 {
  font-size: 18px;
}
.desk label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}
