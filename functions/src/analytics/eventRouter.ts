import { Router } from "express";
import type { Dependencies } from "../dependencies";

export function createEventRouter(_dependencies: Dependencies, _publishedPages: unknown): Router {
	return Router();
}
