import "../functions/emulatorEnvironment";
import { createServer } from "node:http";
import { HOST, PORTS } from "../environment";

createServer((_request, response) => response.writeHead(404).end()).listen(PORTS.publicSite, HOST);
