#spatialControls {
  display: none;
  position: fixed;
  top: 0;
  left: calc(100% + 24px);
  width: 232px;
  color: #c5cad3;
  font: 13px/1.4 system-ui;
}
#spatialControls summary {
  cursor: pointer;
}
#spatialControls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
}
#spatialControls select,
#spatialControls input {
  width: 116px;
}
#spatialControls button {
  width: 108px;
  margin: 8px 8px 0 0;
}

/* Shown only where there is room beside the phone-sized box. */
@media (pointer: fine) and (min-width: 920px) {
  #spatialControls {
    display: block;
  }
}
