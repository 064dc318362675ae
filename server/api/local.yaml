openapi: 3.0.3
info:
  title: Plughop local API
  version: '1'
  description: >-
    Administration of a desktop's server by its owner. It is served on the Unix socket
    sockets/admin.sock in the data directory, and to the desktop window as desktop.yaml describes.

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

  /local/v1/pairing-codes/{pairingId}:
    delete:
      operationId: dismissPairingCode
      summary: Invalidates a code.
      parameters:
        - { name: pairingId, in: path, required: true, schema: { type: string } }
      responses:
        '204': { description: The code is invalid. }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/settings:
    patch:
      operationId: updateSettings
      summary: Changes the settings that the body holds.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ServerSettings' }
      responses:
        '200':
          description: Every setting.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerSettings' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/sound-outputs:
    get:
      operationId: listSoundOutputs
      summary: Lists the computer's sound outputs.
      responses:
        '200':
          description: Their names.
          content:
            application/json:
              schema: { type: array, items: { type: string } }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/window-address:
    post:
      operationId: createWindowAddress
      summary: Returns an address that opens the desktop window once, or not_found if the program has no window.
      responses:
        '200':
          description: The address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WindowAddress' }
        default: { $ref: '#/components/responses/Failure' }

  /local/v1/shutdown:
    post:
      operationId: shutDownServer
      summary: Closes every session and ends the server.
      responses:
        '204': { description: The shutdown has started. }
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
    PlayerKind: { type: string, enum: [desktop, tablet, phone] }
    ServerSettings:
      type: object
      properties:
        name: { type: string, maxLength: 100, description: Empty for the computer's host name. }
        prefersWifi: { type: boolean, description: Play other devices through Wi-Fi although there is a cable. }
        soundOutputName: { type: string, maxLength: 256, description: For the route `there`. Empty for the default. }
    WindowAddress:
      type: object
      required: [url]
      properties:
        url: { type: string }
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
      required: [pairingId, code, playerId, playerName, playerKind, expiresAt]
      properties:
        pairingId: { type: string }
        code: { type: string }
        playerId: { type: string }
        playerName: { type: string }
        playerKind: { $ref: '#/components/schemas/PlayerKind' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    PairedDevice:
      type: object
      required: [id, name, kind, pairedAt, lastSeenAt, isConnected]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { $ref: '#/components/schemas/PlayerKind' }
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
      required: [id, playerId, playerName, pluginId, pluginName, startedAt, isAttached, isOwn, workerProcessId]
      properties:
        id: { type: string }
        playerId: { type: string }
        playerName: { type: string }
        pluginId: { type: string }
        pluginName: { type: string }
        startedAt: { $ref: '#/components/schemas/Timestamp' }
        isAttached: { type: boolean, description: False while the session waits for its player to reconnect. }
        isOwn: { type: boolean, description: This computer's window or DAW opened it. }
        workerProcessId: { type: integer, description: 0 until the worker runs. }
