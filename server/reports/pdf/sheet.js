// A paged A4 document with the few kinds of block that reports need.
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { FONTS, legible } from "./fonts.js";

const MARGIN = 40;
const FOOTER_SPACE = 20;
const CELL_PADDING = 4;
// No name comes near this, but a party on a hundred tables would run off the page.
const TALLEST_CELL = 300;
const ROOM_FOR_HEADING = 90;
const PAGES_PER_LAYOUT_CACHE = 10;
const INK = { text: "#0F172A", muted: "#475569", accent: "#B45309", rule: "#CBD5E1", band: "#F1F5F9" };

export class Sheet {
	#written = [];

	constructor({ heading, period, landscape = false }) {
		// The period goes first, because a long footer is cut short.
		this.footer = legible(`${period} · ${heading}`);
		this.doc = new PDFDocument({
			size: "A4",
			layout: landscape ? "landscape" : "portrait",
			margin: MARGIN,
			bufferPages: true,
			font: null,
			info: { Title: `${heading}, ${period}` },
		});
		for (const [name, font] of Object.entries(FONTS)) this.doc.registerFont(name, font);
		this.width = this.doc.page.width - 2 * MARGIN;
		this.bottom = this.doc.page.height - MARGIN - FOOTER_SPACE;
	}

	#style({ size = 9, bold = false, ink = "text" }) {
		return this.doc
			.font(bold ? "bold" : "regular")
			.fontSize(size)
			.fillColor(INK[ink]);
	}

	#makeRoom(height) {
		if (this.doc.y + height > this.bottom) this.#turnPage();
	}

	/** Stays on the page of what follows it. */
	heading(text) {
		this.#makeRoom(ROOM_FOR_HEADING);
		this.paragraph(text, { size: 11, bold: true });
	}

	paragraph(text, { gap = 4, ...style } = {}) {
		this.#makeRoom(this.#style(style).heightOfString(legible(text), { width: this.width }));
		this.#style(style).text(legible(text), MARGIN, this.doc.y, { width: this.width });
		this.doc.y += gap;
	}

	/** A band of large figures, each over its caption. */
	figures(entries) {
		const [top, height, width] = [this.doc.y + 4, 48, this.width / entries.length];
		this.doc.roundedRect(MARGIN, top, this.width, height, 6).fill(INK.band);
		entries.forEach(([caption, value], at) => {
			const [left, box] = [MARGIN + at * width, { width, align: "center" }];
			this.#style({ size: 15, bold: true }).text(legible(String(value)), left, top + 6, box);
			this.#style({ size: 8, ink: "muted" }).text(caption, left, top + 29, box);
		});
		this.doc.y = top + height + 10;
	}

	#measure(columns, texts, style) {
		const doc = this.#style(style);
		const cells = texts.map((value, at) => {
			const text = legible(String(value ?? ""));
			const room = columns[at].width - columns[at].indent - 2 * CELL_PADDING;
			const length = doc.widthOfString(text);
			const height = length > room ? doc.heightOfString(text, { width: room }) : doc.currentLineHeight();
			return { text, room, length, height: Math.min(height, TALLEST_CELL) };
		});
		return { cells, style, height: Math.max(...cells.map(({ height }) => height)) + 2 * CELL_PADDING };
	}

	#drawRow(columns, { cells, style, height }) {
		const top = this.doc.y;
		if (style.bold) this.doc.rect(MARGIN, top, this.width, height).fill(INK.band);
		const doc = this.#style(style);
		let left = MARGIN + CELL_PADDING;
		cells.forEach(({ text, room, length }, at) => {
			const { indent, isNumber } = columns[at];
			// Wrapping is slow, so only text that needs it gets it.
			const box =
				length > room ? { width: room, height: TALLEST_CELL, ellipsis: true } : { lineBreak: false };
			doc.text(text, left + indent + (isNumber ? Math.max(0, room - length) : 0), top + CELL_PADDING, box);
			left += columns[at].width;
		});
		doc
			.moveTo(MARGIN, top + height)
			.lineTo(MARGIN + this.width, top + height)
			.lineWidth(0.5)
			.stroke(INK.rule);
		doc.y = top + height;
	}

	// Pages stay open until their footers can say how many there are, and PDFKit would hold all that is
	// drawn on them. So a full page's drawing is written out, and its footer gets a stream of its own.
	#turnPage() {
		const { doc } = this;
		const drawing = doc.page.content;
		doc.page.content = Object.assign(doc.ref(), { compress: false });
		doc.page.dictionary.data.Contents = [drawing, doc.page.content];
		drawing.end();
		// Left unread, each page would keep zlib's whole work buffer.
		this.#written.push(doc.read());
		// PDFKit keeps the shape of every word for ever, and can only be told to keep none, which is slow.
		if (doc.bufferedPageRange().count % PAGES_PER_LAYOUT_CACHE === 0) {
			for (const name in FONTS) doc.font(name)._font.layoutCache = Object.create(null);
		}
		doc.addPage();
	}

	/** Columns are { title, share, value(row), isNumber?, isFixed?, total? }. The header repeats on every page. */
	table(shares, rows) {
		const sumOf = (columns) => columns.reduce((sum, { share }) => sum + share, 0);
		const fixedWidth = sumOf(shares.filter(({ isFixed }) => isFixed));
		const scale = (this.width - fixedWidth) / (sumOf(shares) - fixedWidth);
		const columns = shares.map((column, at) => ({
			...column,
			width: column.share * (column.isFixed ? 1 : scale),
			// Text would otherwise touch the right-aligned number before it.
			indent: shares[at - 1]?.isNumber && !column.isNumber ? CELL_PADDING : 0,
		}));
		const band = (key) =>
			this.#measure(
				columns,
				columns.map((column) => column[key]),
				{ size: 8, bold: true },
			);
		const header = band("title");
		let hasHeader = false;

		const place = (line) => {
			if (this.doc.y + (hasHeader ? 0 : header.height) + line.height > this.bottom) {
				this.#turnPage();
				hasHeader = false;
			}
			if (!hasHeader) this.#drawRow(columns, header);
			hasHeader = true;
			this.#drawRow(columns, line);
		};
		rows.forEach((row, at) =>
			place(
				this.#measure(
					columns,
					columns.map(({ value }) => value(row, at)),
					{ size: 8 },
				),
			),
		);
		if (columns.some(({ total }) => total !== undefined)) place(band("total"));
		this.doc.y += 12;
	}

	async finish() {
		const { doc } = this;
		const { count } = doc.bufferedPageRange();
		for (let page = 0; page < count; page++) {
			doc.switchToPage(page);
			const [top, number] = [this.bottom + 6, `Page ${page + 1} of ${count}`];
			this.#style({ size: 8, ink: "muted" });
			doc.text(this.footer, MARGIN, top, { width: this.width - 80, height: 12, ellipsis: true });
			doc.text(number, MARGIN + this.width - doc.widthOfString(number), top, { lineBreak: false });
		}
		doc.end();
		return Buffer.concat([...this.#written, await buffer(doc)]);
	}
}
