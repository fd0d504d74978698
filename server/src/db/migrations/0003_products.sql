CREATE TABLE "product_terms" (
	"term" text NOT NULL,
	"product_count" integer NOT NULL,
	"deletion_variants" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"barcode" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"kcal_per100g" double precision NOT NULL,
	"protein_per100g" double precision,
	"fibre_per100g" double precision,
	"carbohydrate_per100g" double precision,
	"fat_per100g" double precision,
	"serving_grams" double precision,
	"pack_grams" double precision,
	"is_drink" boolean NOT NULL,
	"search_rank" real NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE INDEX "product_terms_term_index" ON "product_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "product_terms_deletion_variants_index" ON "product_terms" USING gin ("deletion_variants");--> statement-breakpoint
CREATE INDEX "products_search_vector_index" ON "products" USING gin ("search_vector");