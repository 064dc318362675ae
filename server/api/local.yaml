openapi: 3.0.3
info:
  title: Plughop local API
  version: '1'
  description: >-
    Administration of a desktop's server by its owner. It is served only on the Unix socket
    sockets/admin.sock in the data directory.

paths:
  /local/v1/status:
    get:
      operationId: getServerStatus
      summary: Describes the running server.
      responses:
        '200':
          description: The server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/paired-devices:
    get:
      operationId: listPairedDevices
      summary: Lists the players that may use this host, the most recently seen first.
      responses:
        '200': { $ref: '#/components/responses/PairedDevices' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/paired-devices/{deviceId}:
    delete:
      operationId: unpairDevice
      summary: Deletes every key of the device and closes its sessions. Its saved plugin states are kept.
      parameters:
        - { name: deviceId, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/PairedDevices' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/scan:
    get:
      operationId: getScanReport
      summary: Returns the progress and the failures of the plugin scan.
      responses:
        '200': { $ref: '#/components/responses/Scan' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: scanPlugins
      summary: Scans for plugins, and answers when the scan has finished.
      parameters:
        - { name: scope, in: query, required: true, schema: { $ref: '#/components/schemas/ScanScope' } }
      responses:
        '200': { $ref: '#/components/responses/Scan' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/sessions:
    get:
      operationId: listHostedSessions
      summary: Lists who is playing what, the oldest session first.
      responses:
        '200': { $ref: '#/components/responses/HostedSessions' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/sessions/{sessionId}:
    delete:
      operationId: stopHostedSession
      summary: Closes a session with the reason stopped_by_owner.
      parameters:
        - { name: sessionId, in: path, required: true, schema: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/HostedSessions' }
        default: { $ref: '#/components/responses/Failure' }

components:
  responses:
    Failure:
      description: An ErrorBody of openapi.yaml.
      content:
        application/json:
          schema:
            type: object
            required: [code, message]
            properties:
              code: { type: string }
              message: { type: string }
    PairedDevices:
      description: The paired devices after the request.
      content:
        application/json:
          schema: { type: array, items: { $ref: '#/components/schemas/PairedDevice' } }
    Scan:
      description: The state of the scan.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ScanReport' }
    HostedSessions:
      description: The sessions after the request.
      content:
        application/json:
          schema: { type: array, items: { $ref: '#/components/schemas/HostedSession' } }

  schemas:
    Timestamp: { type: string, format: date-time, description: In UTC. }
    ServerStatus:
      type: object
      required: [deviceId, name, port, addresses, helperPresent, pairingCodes]
      properties:
        deviceId: { type: string }
        name: { type: string }
        port: { type: integer }
        addresses:
          description: The IP addresses at which another device can reach the server.
          type: array
          items: { type: string }
        helperPresent: { type: boolean }
        pairingCodes: { type: array, items: { $ref: '#/components/schemas/PairingCode' } }
    PairingCode:
      type: object
      required: [code, playerName, expiresAt]
      properties:
        code: { type: string }
        playerName: { type: string }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    PairedDevice:
      type: object
      required: [id, name, kind, pairedAt, lastSeenAt, isConnected]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { type: string, enum: [desktop, tablet, phone] }
        pairedAt: { $ref: '#/components/schemas/Timestamp' }
        lastSeenAt: { $ref: '#/components/schemas/Timestamp' }
        isConnected: { type: boolean }
    ScanScope:
      description: '`failed` reads the new, changed and failed bundles. `all` reads every bundle.'
      type: string
      enum: [failed, all]
    ScanReport:
      type: object
      required: [isScanning, scannedBundleCount, totalBundleCount, pluginCount, searchDirectories, failures]
      properties:
        isScanning: { type: boolean }
        scannedBundleCount: { type: integer }
        totalBundleCount: { type: integer, description: The bundles that the current or latest scan reads. }
        pluginCount: { type: integer }
        searchDirectories: { type: array, items: { type: string } }
        failures: { type: array, items: { $ref: '#/components/schemas/ScanFailure' } }
        hostingError: { type: string, description: Why this computer cannot host plugins. }
    ScanFailure:
      type: object
      required: [bundlePath, reason, needsHelper]
      properties:
        bundlePath: { type: string }
        reason: { type: string }
        needsHelper: { type: boolean, description: The server may not read the bundle. }
    HostedSession:
      type: object
      required: [id, playerId, playerName, pluginId, pluginName, startedAt, isAttached, workerProcessId]
      properties:
        id: { type: string }
        playerId: { type: string }
        playerName: { type: string }
        pluginId: { type: string }
        pluginName: { type: string }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        isAttached: { type: boolean, description: False while the session waits for its player to reconnect. }
        workerProcessId: { type: integer, description: 0 until the worker runs. }
