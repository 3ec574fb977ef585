/* The import and export pages. */
.export-store { padding: 14px 0 16px; }

.file-input { padding: 20px; border-style: dashed; border-radius: 16px; color: var(--text-secondary); cursor: pointer; }
.file-input::file-selector-button { min-height: 44px; margin-inline-end: 12px; padding: 0 14px; border: 0; border-radius: 13px; background: var(--info-fill); color: var(--info-text); font: inherit; font-size: 0.8125rem; font-weight: 700; cursor: pointer; }

.column-list, .error-list { padding: 0; }
.column-list .row { padding-block: 10px; }
.error-list { max-height: 28rem; overflow-y: auto; }
.error-list .row { align-items: start; }

.count-list { grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 12px; }
.count-list > div { display: grid; align-content: space-between; }
.count-list dt { font-size: 0.8125rem; font-weight: 700; }
.count-list .figure { font-size: clamp(1.375rem, 6vw, 2rem); }

.sample-table { font-size: 0.875rem; }
.sample-table .cell-name, .sample-table .cell-address { min-width: 10rem; }
.sample-table .cell-sku, .sample-table .cell-tax_id, .sample-table .cell-phone { white-space: nowrap; }
