-- +goose Up
-- An enum sorts in declaration order, which is the display order.
CREATE TYPE hotline_category AS ENUM ('emergency', 'insurance', 'towing', 'tyres', 'valet');

CREATE TABLE hotlines (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    category hotline_category NOT NULL,
    label text NOT NULL CONSTRAINT hotlines_label_length CHECK (char_length(btrim(label)) BETWEEN 1 AND 60),
    -- Shown as written: 3 to 15 digits, single spaces between groups, and an optional leading +.
    number text NOT NULL CONSTRAINT hotlines_number_is_digits_and_spaces CHECK (number ~ '^\+?[0-9]( ?[0-9]){2,14}$'),
    note text CONSTRAINT hotlines_note_length CHECK (char_length(btrim(note)) BETWEEN 1 AND 60),
    sort_order integer NOT NULL DEFAULT 100,
    CONSTRAINT hotlines_category_label_unique UNIQUE (category, label)
);

CREATE TABLE articles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    category text NOT NULL CONSTRAINT articles_category_is_advice_news_or_qa CHECK (category IN ('advice', 'news', 'qa')),
    title text NOT NULL CONSTRAINT articles_title_length CHECK (char_length(btrim(title)) BETWEEN 1 AND 100),
    summary text NOT NULL CONSTRAINT articles_summary_length CHECK (char_length(btrim(summary)) BETWEEN 1 AND 200),
    body text NOT NULL CONSTRAINT articles_body_length CHECK (char_length(btrim(body)) BETWEEN 1 AND 10000),
    cover_url text CONSTRAINT articles_cover_url_is_https CHECK (cover_url ~ '^https://\S+$' AND char_length(cover_url) <= 500),
    -- NULL marks a draft.
    published_at timestamptz CONSTRAINT articles_published_at_range CHECK (published_at BETWEEN '2000-01-01' AND '2200-01-01'),
    CONSTRAINT articles_body_has_no_html CHECK (body !~ '</?[A-Za-z][A-Za-z0-9-]*(\s[^<>]*)?/?>')
);
CREATE INDEX articles_published ON articles (published_at DESC, id DESC);
CREATE INDEX articles_category_published ON articles (category, published_at DESC, id DESC);

-- The app bundles the same rows in assets/data/hotlines.json, and stores a motorist's insurer by id.
INSERT INTO hotlines (id, category, label, number, note, sort_order) VALUES
    ('c9ce6fdd-9472-4901-b8f8-52afdebd6f53', 'emergency', 'Police', '999', NULL, 10),
    ('4f1c36df-43ee-4d2a-ad88-466c159549fb', 'emergency', 'Ambulance and fire', '995', NULL, 20),
    ('bb27b330-5f15-4304-b2c9-8fa45053d1f1', 'emergency', 'Police, non-emergency', '1800 255 0000', NULL, 30),
    ('c983224b-5780-492a-b0bc-764ebdffa190', 'emergency', 'Traffic Police', '6547 0000', 'Non-emergency', 40),
    ('fee0fdc8-87a8-4eac-a027-56a71aced448', 'insurance', 'AIG', '6338 6200', '24 hours', 10),
    ('194626ca-6a43-4f61-b503-9846abdb432d', 'insurance', 'Budget Direct', '6221 2199', '24 hours', 20),
    ('8168d2b0-64d3-4da8-b4be-bad6820a42a0', 'insurance', 'DirectAsia', '6532 1818', '24 hours', 30),
    ('179815f4-b739-4bab-b995-9699f473152b', 'insurance', 'FWD', '6322 2072', '24 hours', 40),
    ('7e028ca8-f002-48b4-9587-56dbbeab1aef', 'insurance', 'Income', '6789 5000', '7 am to 10.30 pm', 50),
    ('c109dc36-027a-496c-8da8-bb23f5ef042c', 'insurance', 'MSIG', '6827 7660', '24 hours', 60),
    ('bd9cf9b9-239b-483d-962a-4dc677de4acc', 'insurance', 'Singlife', '6333 2222', '24 hours', 70),
    ('a9ac03f7-71b5-44d2-b6c1-fdbf6b2648df', 'towing', 'Expressway recovery (LTA)', '1800 2255 582', NULL, 10),
    ('34bf78fe-1f00-43f4-b079-bbcdcf52cda9', 'towing', 'AA Singapore', '6748 9911', 'Members, 24 hours', 20),
    ('ea15e26e-7685-4ff5-8875-5f460152dd93', 'tyres', 'AA Singapore', '6748 9911', 'Members, 24 hours', 10);
