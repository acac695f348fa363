.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.photo-grid.with-captions {
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 12px;
}

.photo-tile,
.photo-tile:hover {
  display: block;
  height: 100%;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text);
  text-decoration: none;
  break-inside: avoid;
}

.photo-tile:hover {
  box-shadow: 0 0 0 2px var(--link);
}

.photo-frame {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 3;
  background: var(--surface-hover);
}

.photo-frame img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo-frame .chip {
  position: absolute;
  bottom: 8px;
  left: 8px;
  padding-block: 2px;
}

.photo-badge {
  position: absolute;
  top: 8px;
  right: 8px;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  background: var(--surface);
  color: var(--primary);
  font-size: 0.75rem;
}

.photo-caption {
  display: grid;
  padding: 10px 12px;
}

.photo-comparison {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 16px;
}

.photo-comparison > * {
  flex: 100 1 45%;
}

.photo-comparison > .details {
  flex: 1 1 360px;
}

.photo-figure .section-header {
  margin-top: 0;
}

.photo-figure img {
  display: block;
  width: 100%;
  height: auto;
  max-height: 70vh;
  border-radius: var(--radius-small);
  background: var(--background);
  object-fit: contain;
}

@media screen {
  .photo-caption > span {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }

  .photo-caption > small {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
