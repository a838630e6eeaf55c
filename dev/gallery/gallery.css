.gallery {
  flex: 1;
  display: grid;
  align-content: start;
  justify-items: safe center;
  gap: 12px;
  padding: 24px;
  overflow: auto;
}
.gallery h1,
.gallery h2 {
  margin: 0;
  font-family: 'Nunito-ExtraBold';
  font-weight: normal;
  text-align: center;
}
.gallery p {
  margin: 4px 0 12px;
  color: #a0a5b8;
  font-size: 14px;
  text-align: center;
}
.gallery nav,
.gallery-voices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
  max-width: 1000px;
  padding: 0 8px;
}
.gallery button {
  padding: 10px 16px;
  border: 0;
  border-radius: 22px;
  background: #1b1d28;
  color: inherit;
  font: 14px 'Inter-SemiBold';
  cursor: pointer;
}
.gallery button:hover {
  background: #2a2e3c;
}
.gallery button[aria-pressed='true'] {
  background: #ffb23e;
  color: #14110c;
}
.gallery .gallery-clips button,
.gallery .gallery-voices button {
  padding: 6px 10px;
  font: 12px 'Inter-Regular';
}
.gallery-columns {
  display: flex;
}
.gallery-transport {
  display: flex;
  align-items: center;
  gap: 16px;
  width: min(100%, 720px);
  font-variant-numeric: tabular-nums;
}
.gallery-transport button {
  width: 80px;
}
.gallery-transport input {
  flex: 1;
  accent-color: #ffb23e;
}
#root:has(.sheet) {
  display: block;
  overflow: visible;
}
.sheet {
  display: grid;
  width: max-content;
}
.sheet-contact {
  grid-template-columns: auto auto;
}
.sheet figure {
  position: relative;
  display: flex;
  margin: 0;
}
.sheet figcaption {
  position: absolute;
  padding: 4px;
  color: #a0a5b8;
  font-size: 13px;
}
